title: "YAML configuration"
minutes: 35
skills: [DevOps]
fileName: config.yaml
hints:
  - "Indent `name`, `port` and `debug` by two spaces under `service:`."
  - "Quote values that must stay text: `version: \"1.10\"` and `stdCode: \"020\"`."
  - "Start each branch with `- city:`, and line up `stdCode` under `city`. Use `notice: |` for the two lines."
checks:
  - name: "Gives the service values the right types"
    code: |
      yaml-to-json config.yaml | jq -cS .service
    expected: |
      {"debug":false,"name":"courier","port":8080}
  - name: "Keeps the version as text"
    code: |
      yaml-to-json config.yaml | jq .version
    expected: |
      "1.10"
  - name: "Lists the branches with their leading zeros"
    code: |
      yaml-to-json config.yaml | jq -cS '.branches[]?'
    expected: |
      {"city":"Pune","stdCode":"020"}
      {"city":"Chennai","stdCode":"044"}
  - name: "Keeps the notice on two lines"
    code: |
      yaml-to-json config.yaml | jq -r .notice
    expected: |
      Closed on Sunday.
      Open at 9.
