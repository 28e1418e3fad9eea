# docs/self-hosting.md describes this stack and every setting.
name: toposcope

x-environment: &environment
  DATABASE_URL: postgres://toposcope:${POSTGRES_PASSWORD:?set it in docker/.env}@postgres/toposcope
  REDIS_URL: redis://:${REDIS_PASSWORD:?set it in docker/.env}@redis
  S3_ENDPOINT: http://s3:8333
  S3_ACCESS_KEY_ID: toposcope
  S3_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?set it in docker/.env}
  JWT_SECRET: ${JWT_SECRET:?set it in docker/.env}
  SMTP_HOST: ${SMTP_HOST:?set it in docker/.env}
  SMTP_FROM: ${SMTP_FROM:?set it in docker/.env}

x-command: &command
  build:
    context: ../server
    dockerfile: ../docker/Dockerfile
  env_file: .env
  environment: *environment
  volumes:
    - ./secrets:/secrets:ro
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_healthy }
    s3: { condition: service_healthy }

x-health-timing: &health-timing
  interval: 5s
  timeout: 4s
  retries: 3
  start_period: 2m

x-server: &server
  <<: *command
  restart: unless-stopped
  # Longer than the 15 s for which the API waits for requests in progress.
  stop_grace_period: 20s
  healthcheck:
    <<: *health-timing
    test: [CMD, curl, --fail-with-body, --silent, "http://127.0.0.1:9090/ready"]

services:
  api:
    <<: *server
    command: serve
    ports:
      - ${API_ADDRESS:-127.0.0.1:8080}:8080

  worker:
    <<: *server
    command: worker
    # Workers build the tiles of a terrain import, so they see its files under the same paths.
    volumes:
      - ./secrets:/secrets:ro
      - ${IMPORT_DIRECTORY:-./import}:/import:ro
      - temporary:/tmp

  migrate:
    <<: *command
    command: migrate
    depends_on:
      postgres: { condition: service_healthy }

  # Starts only with `docker compose run --rm import KIND FILE…`.
  import:
    <<: *command
    profiles: [import]
    entrypoint: [toposcope, import]
    working_dir: /import
    volumes:
      - ${IMPORT_DIRECTORY:-./import}:/import:ro
      - temporary:/tmp

  postgres:
    image: postgis/postgis:15-3.5
    restart: unless-stopped
    shm_size: 1gb
    environment:
      POSTGRES_USER: toposcope
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      <<: *health-timing
      # The temporary server of the first start listens on a Unix socket only.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=toposcope]

  redis:
    image: redis:7.2
    restart: unless-stopped
    # Redis holds the task queue, so each write reaches the disk before it is acknowledged.
    command: redis-server --appendonly yes --appendfsync always --requirepass ${REDIS_PASSWORD}
    environment:
      REDISCLI_AUTH: ${REDIS_PASSWORD}
    volumes:
      - redis:/data
    healthcheck:
      <<: *health-timing
      test: [CMD, redis-cli, -e, ping]

  s3:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    # Only the S3 gateway checks credentials, so the other components stay on loopback.
    command: >-
      server -dir=/data -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.peers=none -master.telemetry=false
      -master.volumeSizeLimitMB=1024 -master.volumePreallocate=false -volume.max=0
      -s3 -s3.ip.bind=0.0.0.0 -s3.port.iceberg=0
    environment:
      AWS_ACCESS_KEY_ID: toposcope
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY}
    volumes:
      - s3:/data
    healthcheck:
      <<: *health-timing
      test: [CMD, wget, -q, -O, /dev/null, "http://127.0.0.1:8333/healthz"]

volumes:
  postgres:
  redis:
  s3:
  temporary:
