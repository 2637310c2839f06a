import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requests: Histogram<'method' | 'route' | 'status'>;
  pageReadings: Histogram<'outcome'>;
  jobs: Counter<'queue' | 'outcome'>;
  liveConnections: Gauge;
  lastBackup: Gauge;
}

export function openMetrics(): Metrics {
  const registry = new Registry();
  const about = (name: string, help: string) => ({ name: `otayori_${name}`, help, registers: [registry] });
  return {
    registry,
    requests: new Histogram({
      ...about('request_seconds', 'Time until a response begins'),
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.3, 1, 3, 10],
    }),
    pageReadings: new Histogram({
      ...about('page_reading_seconds', 'Time to read one page, retries included'),
      labelNames: ['outcome'],
      buckets: [0.1, 0.5, 1, 2.5, 5, 15, 60, 120],
    }),
    jobs: new Counter({ ...about('jobs_total', 'Jobs that this process ran'), labelNames: ['queue', 'outcome'] }),
    liveConnections: new Gauge(about('live_connections', 'Open live channels')),
    lastBackup: new Gauge(about('last_backup_timestamp_seconds', 'When the newest nightly backup was taken')),
  };
}
