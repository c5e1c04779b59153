# Copy .env.example to .env and fill it in, then run: docker compose up --detach --build
name: niblick

# Unlike the default driver, this one rotates its files.
x-logging: &logging
  driver: local

services:
  api:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    logging: *logging
    # Longer than the server's own shutdown timeout of 15 seconds.
    stop_grace_period: 20s
    depends_on:
      postgres:
        condition: service_healthy
    # Loopback only: clients connect through the TLS proxy on this host.
    ports:
      - 127.0.0.1:4000:4000
    env_file: .env
    environment:
      DATABASE_URL: postgres://niblick:${POSTGRES_PASSWORD:?}@postgres:5432/niblick

  postgres:
    image: postgres:15
    restart: unless-stopped
    logging: *logging
    environment:
      POSTGRES_USER: niblick
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, niblick]
      interval: 5s
      retries: 12

  coturn:
    image: coturn/coturn:4.6
    restart: unless-stopped
    logging: *logging
    # The relay uses thousands of UDP ports, too many to publish one by one.
    network_mode: host
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro
    command:
      - -c
      - /etc/coturn/turnserver.conf
      - --static-auth-secret=${TURN_SECRET:?}
      - --listening-ip=${RELAY_IP:?}
      - --relay-ip=${RELAY_IP}
      - --allowed-peer-ip=${RELAY_IP}
      - --external-ip=${PUBLIC_IP:?}/${RELAY_IP}

volumes:
  postgres-data:
