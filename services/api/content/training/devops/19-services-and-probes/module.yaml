title: "Services, probes and secrets"
minutes: 45
skills: [Kubernetes]
fileName: app.yaml
hints:
  - "`readinessProbe`, `livenessProbe` and `env` all line up with the container's `image`."
  - "Use `valueFrom` and `secretKeyRef`, with the Secret's `name` and `key`."
  - "After a `---` line, add a `v1` Service. Its `selector` holds `app: orders` directly, without `matchLabels`."
checks:
  - name: "Probes readiness and liveness"
    code: |
      query_kind() { yaml-to-json app.yaml | jq -r "select(.kind == \"$1\") | $2"; }
      query_kind Deployment '.spec.template.spec.containers[0] | "Readiness: \(.readinessProbe.httpGet | "\(.path) \(.port)")", "Liveness: \(.livenessProbe.httpGet | "\(.path) \(.port)")"'
    expected: |
      Readiness: /ready 8080
      Liveness: /live 8080
  - name: "Reads the password from the Secret"
    code: |
      query_kind() { yaml-to-json app.yaml | jq -r "select(.kind == \"$1\") | $2"; }
      query_kind Deployment '.spec.template.spec.containers[0].env[]? | "\(.name) from \(.valueFrom.secretKeyRef | "\(.name), key \(.key)")"'
    expected: |
      DB_PASSWORD from orders-db, key password
  - name: "Has an internal Service that selects the Pods"
    code: |
      query_kind() { yaml-to-json app.yaml | jq -r "select(.kind == \"$1\") | $2"; }
      query_kind Service '"\(.apiVersion) \(.metadata.name) \(.spec.type // "ClusterIP") \(.spec.selector | tojson)"'
    expected: |
      v1 orders ClusterIP {"app":"orders"}
  - name: "Forwards port 80 to 8080"
    code: |
      query_kind() { yaml-to-json app.yaml | jq -r "select(.kind == \"$1\") | $2"; }
      query_kind Service '.spec.ports[]? | "\(.port) to \(.targetPort // .port)"'
    expected: |
      80 to 8080
