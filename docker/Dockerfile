# The build context is server/.
FROM golang:1.26-bookworm AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN --mount=type=cache,target=/root/.cache/go-build go build -trimpath -o /toposcope ./cmd/toposcope

FROM debian:bookworm-slim
# curl runs the health checks. The WebP encoder loads libwebp.so, which only the -dev package has.
RUN apt-get update \
    && apt-get install -y --no-install-recommends \
        ca-certificates curl ffmpeg fonts-noto-cjk fonts-noto-core gdal-bin libwebp-dev osmium-tool tzdata \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system --create-home toposcope
COPY --from=build /toposcope /usr/local/bin/toposcope
USER toposcope
ENV HOST=0.0.0.0 MONITORING_ADDRESS=:9090
EXPOSE 8080
ENTRYPOINT ["toposcope"]
CMD ["serve"]
