title: "Small and safe images"
minutes: 40
skills: [Docker]
fileName: Dockerfile
hints:
  - "Name the first stage with `AS build`, and start another with a second `FROM`."
  - "Use `COPY --from=build /src/target/app.jar /app/app.jar`."
  - "`USER 10001` belongs in the final stage, before the `CMD`."
checks:
  - name: "Builds with Maven and runs on the JRE"
    code: |
      query_dockerfile() { dockerfile-to-json Dockerfile | jq -r "$1"; }
      query_final_stage() { query_dockerfile ".[(map(.instruction) | rindex(\"FROM\")):] | $1"; }
      query_dockerfile '[.[] | select(.instruction == "FROM" or (.instruction == "RUN" and (.arguments | test("mvn")))) | .arguments | ascii_downcase | gsub("\\s+"; " ")] | .[-1] |= split(" ")[0] | .[]'
    expected: |
      maven:3.9-eclipse-temurin-17 as build
      mvn package
      eclipse-temurin:17-jre
  - name: "Copies the source before running Maven"
    code: |
      query_dockerfile() { dockerfile-to-json Dockerfile | jq -r "$1"; }
      query_final_stage() { query_dockerfile ".[(map(.instruction) | rindex(\"FROM\")):] | $1"; }
      query_dockerfile '.[:(map(.instruction == "RUN" and (.arguments | test("mvn package"))) | index(true) // 0)][] | select(.instruction == "COPY") | .arguments' | tail -n 1
    expected: |
      . .
  - name: "Copies only the jar into the final stage"
    code: |
      query_dockerfile() { dockerfile-to-json Dockerfile | jq -r "$1"; }
      query_final_stage() { query_dockerfile ".[(map(.instruction) | rindex(\"FROM\")):] | $1"; }
      query_final_stage '(map(select(.instruction == "WORKDIR"))[-1].arguments // "" | rtrimstr("/")) as $directory | .[] | select(.instruction | IN("COPY", "ADD")) | [.arguments | scan("[^\\s\\[\\]\",]+")] as $paths | ($paths[-1] | if startswith("/") then . else $directory + "/" + (sub("^\\.(/|$)"; "")) end | sub("/$"; "/app.jar")) as $destination | "\(.flags | map(select(startswith("--from"))) | join(" ")) \($paths[:-1] | join(" ")) \($destination)"'
    expected: |
      --from=build /src/target/app.jar /app/app.jar
  - name: "Starts the jar as an ordinary user"
    code: |
      query_dockerfile() { dockerfile-to-json Dockerfile | jq -r "$1"; }
      query_final_stage() { query_dockerfile ".[(map(.instruction) | rindex(\"FROM\")):] | $1"; }
      query_final_stage '"User: \(map(select(.instruction == "USER"))[-1].arguments // "root" | split(":")[0])", (.[] | select(.instruction | IN("CMD", "ENTRYPOINT")) | .arguments | try (fromjson | join(" ")) catch "shell form")'
    expected: |
      User: 10001
      java -jar /app/app.jar
  - name: "Has no password in any stage"
    code: |
      query_dockerfile() { dockerfile-to-json Dockerfile | jq -r "$1"; }
      query_final_stage() { query_dockerfile ".[(map(.instruction) | rindex(\"FROM\")):] | $1"; }
      query_dockerfile '"Instructions with a password: \(map(select(.arguments | test("password"; "i"))) | length)"'
    expected: |
      Instructions with a password: 0
