title: "Docker Compose"
minutes: 40
skills: [Docker]
fileName: compose.yaml
hints:
  - "A port mapping is `\"HOST:CONTAINER\"`, in quotes."
  - "Containers reach each other by service name, so the address is `redis://cache:6379`."
  - "Mount `cache-data:/data` in the service, and also declare `cache-data:` under a top-level `volumes` key."
checks:
  - name: "Builds the app and publishes its port"
    code: |
      query_compose() { yaml-to-json compose.yaml | jq -r "$1"; }
      query_compose '.services.web | (.build | .context? // .), (.ports[]? | if type == "object" then "\(.published):\(.target)" else . end)'
    expected: |
      .
      8080:3000
  - name: "Connects the app to the cache"
    code: |
      query_compose() { yaml-to-json compose.yaml | jq -r "$1"; }
      query_compose '.services.web | (.environment // {} | if type == "array" then .[] else to_entries[] | "\(.key)=\(.value)" end | select(startswith("REDIS_URL")) | sub("/0?$"; "")), "Depends on: \(.depends_on // [] | if type == "object" then keys else . end | join(", "))"'
    expected: |
      REDIS_URL=redis://cache:6379
      Depends on: cache
  - name: "Keeps the cache private"
    code: |
      query_compose() { yaml-to-json compose.yaml | jq -r "$1"; }
      query_compose '.services.cache | "\(.image), published ports: \(.ports | length)"'
    expected: |
      redis:7-alpine, published ports: 0
  - name: "Stores the data in a declared volume"
    code: |
      query_compose() { yaml-to-json compose.yaml | jq -r "$1"; }
      query_compose '(.services.cache.volumes[]? | if type == "object" then "\(.source):\(.target)" else . end), "Declared: \(.volumes // {} | keys | join(", "))"'
    expected: |
      cache-data:/data
      Declared: cache-data
