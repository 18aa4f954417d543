title: "Kubernetes Deployments"
minutes: 45
skills: [Kubernetes]
fileName: deployment.yaml
hints:
  - "`spec` holds `replicas`, `selector` and `template`. The template has its own `metadata` and `spec`."
  - "Put `app: tickets` under both `selector.matchLabels` and `template.metadata.labels`."
  - "`resources` belongs to the container, and holds `requests` and `limits`."
checks:
  - name: "Asks for three replicas"
    code: |
      query_manifest() { yaml-to-json deployment.yaml | jq -r "$1"; }
      query_manifest '"\(.apiVersion) \(.kind) \(.metadata.name): \(.spec.replicas | tojson)"'
    expected: |
      apps/v1 Deployment tickets: 3
  - name: "Selects the Pods that it creates"
    code: |
      query_manifest() { yaml-to-json deployment.yaml | jq -r "$1"; }
      query_manifest '.spec | "Selector: \(.selector.matchLabels | tojson)", "Pod label: \(.template.metadata.labels.app)"'
    expected: |
      Selector: {"app":"tickets"}
      Pod label: tickets
  - name: "Runs the pinned image on port 8080"
    code: |
      query_manifest() { yaml-to-json deployment.yaml | jq -r "$1"; }
      query_manifest '.spec.template.spec.containers[]? | "\(.name) \(.image) \(.ports[0].containerPort | tojson)"'
    expected: |
      api example/tickets:2.1.0 8080
  - name: "Sets the requests and the limit"
    code: |
      query_manifest() { yaml-to-json deployment.yaml | jq -r "$1"; }
      query_manifest '.spec.template.spec.containers[0].resources | "Requests: \(.requests.cpu) \(.requests.memory)", "Limit: \(.limits.memory)"'
    expected: |
      Requests: 250m 128Mi
      Limit: 256Mi
