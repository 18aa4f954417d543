title: "Continuous integration"
minutes: 40
skills: [CI/CD, GitHub Actions]
fileName: ci.yaml
hints:
  - "Under `on`, add `pull_request:` and a `push:` with `branches: [main]`."
  - "The matrix goes under `strategy` in the job: `matrix:` and then `node: [20, 22]`."
  - "Give the setup step `with:` and `node-version: ${{ matrix.node }}`."
checks:
  - name: "Runs on pull requests and pushes to main"
    code: |
      query_workflow() { yaml-to-json ci.yaml | jq -r "$1"; }
      query_workflow '.on | (keys - ["workflow_dispatch"] | join(", ")), "Push branches: \([.push.branches] | flatten | join(", "))"'
    expected: |
      pull_request, push
      Push branches: main
  - name: "Tests two Node versions on Ubuntu"
    code: |
      query_workflow() { yaml-to-json ci.yaml | jq -r "$1"; }
      query_workflow '.jobs.test | "\(.["runs-on"]): \(.strategy.matrix.node // [] | map(tostring) | sort | join(", "))"'
    expected: |
      ubuntu-latest: 20, 22
  - name: "Takes the Node version from the matrix"
    code: |
      query_workflow() { yaml-to-json ci.yaml | jq -r "$1"; }
      query_workflow '.jobs.test.steps[] | .with["node-version"] // empty | tostring | gsub(" "; "")'
    expected: |
      ${{matrix.node}}
  - name: "Runs the steps in order"
    code: |
      query_workflow() { yaml-to-json ci.yaml | jq -r "$1"; }
      query_workflow '.jobs.test.steps[] | .uses // (.run | splits("\n| *&& *") | select(. != ""))'
    expected: |
      actions/checkout@v4
      actions/setup-node@v4
      npm ci
      npm run lint
      npm test
