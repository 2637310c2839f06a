# Otayori on PostgreSQL, behind Caddy, which gets and renews the HTTPS certificate. See docs/running.md.
name: otayori

services:
  otayori:
    build: .
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      DATABASE_URL: postgres://otayori:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}@postgres/otayori
      OTAYORI_PUBLIC_URL: https://${DOMAIN:?set DOMAIN in .env}
      OTAYORI_PROXIES: "1"
      OTAYORI_BACKUPS: "on"
    volumes:
      - files:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: otayori
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    healthcheck:
      test: ["CMD", "pg_isready", "--host", "127.0.0.1", "--username", "otayori"]
      interval: 5s
      retries: 12
    volumes:
      - database:/var/lib/postgresql/data

  caddy:
    image: caddy:2
    restart: unless-stopped
    command: ["caddy", "reverse-proxy", "--from", "${DOMAIN}", "--to", "otayori:8787"]
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - certificates:/data

volumes:
  files:
  database:
  certificates:
