# This file has never been built: no container tools were at hand. From the repository's root:
#
#   docker build -f deploy/Dockerfile -t bulkhead .
#   docker run --env-file env -v bulkhead:/var/lib/bulkhead -v /etc/bulkhead:/etc/bulkhead:ro \
#     -p 8443:8443 -p 8443:8443/udp bulkhead
#
# The settings must include PUBLIC_URL, and the TLS files or TRUSTED_PROXIES.
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm run archive && tar -xzf bulkhead-*.tar.gz -C /opt --no-same-owner

FROM debian:bookworm-slim
RUN useradd --system --user-group bulkhead && install -d -o bulkhead -m 700 /var/lib/bulkhead
COPY --from=build /opt/bulkhead /opt/bulkhead
ENV PATH=/opt/bulkhead/bin:$PATH BULKHEAD_DATA=/var/lib/bulkhead HOST=0.0.0.0 PORT=8443
USER bulkhead
VOLUME /var/lib/bulkhead
EXPOSE 8443/tcp 8443/udp
ENTRYPOINT ["bulkhead"]
CMD ["serve"]
