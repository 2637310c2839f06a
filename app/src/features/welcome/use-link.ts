import { plainCode } from '@otayori/core/links';
import { useLocalSearchParams } from 'expo-router';
import { useEngine } from '../../data/react/DataProvider';
import { canChooseServer } from '../../platform/server-address';

interface OpenedLink {
  code: string;
  /** The server that a link to the phone app names. A browser stays with the one that it came from. */
  server: string | null;
  moveToServer(): Promise<void>;
}

export function useLink(): OpenedLink {
  const { session } = useEngine();
  const params = useLocalSearchParams<{ code?: string; server?: string }>();
  const server = canChooseServer && params.server ? String(params.server) : null;
  return {
    code: plainCode(String(params.code ?? '')),
    server,
    moveToServer: async () => (server ? session.setAddress(server) : undefined),
  };
}
