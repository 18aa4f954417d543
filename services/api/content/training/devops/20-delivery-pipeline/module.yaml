title: "Project: delivery pipeline"
minutes: 75
skills: [CI/CD, GitHub Actions, Kubernetes]
fileName: deliver.yaml
hints:
  - "Chain the jobs with `needs: test` and `needs: build`. Each job needs its own `runs-on`."
  - "A top-level `env` with `IMAGE: example/shop:${{ github.sha }}` lets both jobs use `$IMAGE`."
  - "Deploy with `kubectl set image deployment/shop web=\"$IMAGE\"`, then `kubectl rollout status deployment/shop`."
checks:
  - name: "Runs test, build and deploy in order"
    code: |
      query_workflow() { yaml-to-json deliver.yaml | jq -r "$1"; }
      query_workflow '.jobs | "build needs \([.build.needs] | flatten | join(", "))", "deploy needs \([.deploy.needs] | flatten - ["test"] | join(", "))"'
    expected: |
      build needs test
      deploy needs build
  - name: "Sets the runners and the environment"
    code: |
      query_workflow() { yaml-to-json deliver.yaml | jq -r "$1"; }
      query_workflow '.jobs | .build["runs-on"], .deploy["runs-on"], (.deploy.environment | .name? // .)'
    expected: |
      ubuntu-latest
      ubuntu-latest
      production
  - name: "Builds and pushes the image for commit 4f2a9c1"
    code: |
      run_job() {
        export GITHUB_SHA=4f2a9c1
        source <(yaml-to-json deliver.yaml | jq -r --arg job "$1" '
          (.env + .jobs[$job].env) as $variables | .jobs[$job].steps[]?
          | ($variables + .env) as $stepVariables
          | ($stepVariables // {} | to_entries[] | "export \(.key)=\(.value | tostring | @sh)"),
            (.run // "echo \(.uses | split("@")[0] | @sh)")
          | gsub("\\$\\{\\{ *github.sha *\\}\\}"; "4f2a9c1")
          | gsub("\\$\\{\\{ *env\\.(?<name>\\w+) *\\}\\}"; "${\(.name)}")')
      }
      docker() { echo "docker $*" | sed -E 's/--tag[= ]/-t /; s/build \. (.*)/build \1 ./'; }
      run_job build
    expected: |
      actions/checkout
      docker build -t example/shop:4f2a9c1 .
      docker push example/shop:4f2a9c1
  - name: "Deploys that image and waits for the rollout"
    code: |
      run_job() {
        export GITHUB_SHA=4f2a9c1
        source <(yaml-to-json deliver.yaml | jq -r --arg job "$1" '
          (.env + .jobs[$job].env) as $variables | .jobs[$job].steps[]?
          | ($variables + .env) as $stepVariables
          | ($stepVariables // {} | to_entries[] | "export \(.key)=\(.value | tostring | @sh)"),
            (.run // "echo \(.uses | split("@")[0] | @sh)")
          | gsub("\\$\\{\\{ *github.sha *\\}\\}"; "4f2a9c1")
          | gsub("\\$\\{\\{ *env\\.(?<name>\\w+) *\\}\\}"; "${\(.name)}")')
      }
      kubectl() { echo "kubectl $*" | sed -E 's/ --timeout[= ][^ ]+//; s#deploy(ment)?[ /]#deployment/#'; }
      run_job deploy | grep -v '^actions/checkout'
    expected: |
      kubectl set image deployment/shop web=example/shop:4f2a9c1
      kubectl rollout status deployment/shop
