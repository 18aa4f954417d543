title: "Project: a reliable stack"
minutes: 70
skills: [Docker]
fileName: compose.yaml
hints:
  - "Replace both passwords with `${DB_PASSWORD}`, and give both services `restart: unless-stopped`."
  - "The health check is `test: [\"CMD\", \"pg_isready\"]`, with `interval` and `retries` beside it."
  - "Write `depends_on` as a mapping: `db:` and, under it, `condition: service_healthy`."
checks:
  - name: "Pins the images and restarts both services"
    code: |
      query_compose() { yaml-to-json compose.yaml | jq -r "$1"; }
      query_compose '.services | (.api, .db) | "\(.image) \(.restart)"'
    expected: |
      example/fees:1.4.2 unless-stopped
      postgres:16 unless-stopped
  - name: "Reads both passwords from the environment"
    code: |
      query_compose() { yaml-to-json compose.yaml | jq -r "$1"; }
      query_compose '.services | (.api, .db) | .environment | if type == "array" then .[] else to_entries[] | "\(.key)=\(.value)" end | select(test("PASSWORD=")) | sub("\\$\\{?DB_PASSWORD(:?\\?[^}]*)?\\}?$"; "(from DB_PASSWORD)")'
    expected: |
      DB_PASSWORD=(from DB_PASSWORD)
      POSTGRES_PASSWORD=(from DB_PASSWORD)
  - name: "Waits for a healthy database"
    code: |
      query_compose() { yaml-to-json compose.yaml | jq -r "$1"; }
      query_compose '.services | (.db.healthcheck | "\([.test] | flatten | map(select(. != "CMD" and . != "CMD-SHELL")) | join(" ") | split(" ")[0]) every \(.interval), \(.retries) retries"), (.api.depends_on.db?.condition // "service_started")'
    expected: |
      pg_isready every 5s, 5 retries
      service_healthy
  - name: "Publishes only the API port"
    code: |
      query_compose() { yaml-to-json compose.yaml | jq -r "$1"; }
      query_compose '.services | to_entries[] | "\(.key) \(.value.ports[]?)"'
    expected: |
      api 80:3000
  - name: "Keeps the database in a declared volume"
    code: |
      query_compose() { yaml-to-json compose.yaml | jq -r "$1"; }
      query_compose '(.services.db.volumes[]? | if type == "object" then "\(.source):\(.target)" else . end), "Declared: \(.volumes // {} | keys | join(", "))"'
    expected: |
      db-data:/var/lib/postgresql/data
      Declared: db-data
