# Build from the repository root: docker build --file deploy/Dockerfile .
FROM node:22-bookworm-slim AS manifests
WORKDIR /app
# Otherwise drizzle-orm's optional peer, expo-sqlite, installs all of Expo and React Native.
ENV npm_config_legacy_peer_deps=true
COPY package.json package-lock.json ./
COPY packages/domain/package.json packages/domain/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci --workspace server
COPY packages/domain packages/domain
COPY server server
RUN npm run build

FROM manifests AS runtime
ENV NODE_ENV=production
RUN npm ci --workspace server --omit dev && npm cache clean --force
COPY server/migrations server/migrations
COPY server/content server/content
COPY --from=build /app/server/dist server/dist
USER node
EXPOSE 4000
HEALTHCHECK CMD ["node", "--eval", "fetch('http://127.0.0.1:4000/health').then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "server/dist/index.js"]
