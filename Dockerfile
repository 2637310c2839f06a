FROM node:24-bookworm-slim AS build
ENV ONNXRUNTIME_NODE_INSTALL=skip
WORKDIR /source
COPY . .
RUN npm ci && npm install --global --prefix /opt/otayori "./$(npm pack --silent)"

FROM node:24-bookworm-slim
COPY --from=build /opt/otayori /opt/otayori
ENV PATH=/opt/otayori/bin:$PATH HOST=0.0.0.0 PORT=8787 OTAYORI_DATA_DIR=/data OTAYORI_MODELS=/data/models
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8787
HEALTHCHECK --start-period=2m CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["otayori"]
CMD ["serve"]
