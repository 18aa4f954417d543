title: "Your first Dockerfile"
minutes: 40
skills: [Docker]
fileName: Dockerfile
hints:
  - "The order is `FROM`, `WORKDIR`, copy the package files, install, and then copy the rest."
  - "`COPY package*.json ./` copies both package files."
  - "Write the command as a JSON list with double quotes: `CMD [\"node\", \"server.js\"]`."
checks:
  - name: "Sets the base image and directory before copying"
    code: |
      query_dockerfile() { dockerfile-to-json Dockerfile | jq -r "$1"; }
      query_dockerfile '[.[] | select(.instruction | IN("FROM", "WORKDIR", "COPY", "RUN"))][:2][] | "\(.instruction) \(.arguments | rtrimstr("/"))"'
    expected: |
      FROM node:22-alpine
      WORKDIR /app
  - name: "Installs dependencies before copying the source"
    code: |
      query_dockerfile() { dockerfile-to-json Dockerfile | jq -r "$1"; }
      touch package.json package-lock.json server.js
      query_dockerfile '.[] | select(.instruction | IN("COPY", "RUN")) | "\(.instruction) \(.arguments | gsub("[\\[\\]\",]"; " "))"' |
        while read -r instruction arguments; do
          if [[ $instruction == COPY && ${arguments##* } =~ ^(\.|/app)(/|/package.*)?$ ]]; then
            copied+=" $(ls -1 ${arguments% *} | xargs -n 1 basename | grep -E 'js(on)?$')"
          elif [[ $arguments =~ npm\ +ci ]]; then
            echo "In /app before npm ci:" $(printf '%s\n' $copied | LC_ALL=C sort -u)
          fi
          echo "$copied" > copied.txt
        done
      echo "In /app at the end:" $(printf '%s\n' $(cat copied.txt) | LC_ALL=C sort -u)
    expected: |
      In /app before npm ci: package-lock.json package.json
      In /app at the end: package-lock.json package.json server.js
  - name: "Documents the port"
    code: |
      query_dockerfile() { dockerfile-to-json Dockerfile | jq -r "$1"; }
      query_dockerfile '.[] | select(.instruction == "EXPOSE") | .arguments | rtrimstr("/tcp")'
    expected: |
      3000
  - name: "Starts the server without a shell"
    code: |
      query_dockerfile() { dockerfile-to-json Dockerfile | jq -r "$1"; }
      query_dockerfile '.[] | select(.instruction == "CMD") | .arguments | try (fromjson | tojson) catch "shell form"'
    expected: |
      ["node","server.js"]
