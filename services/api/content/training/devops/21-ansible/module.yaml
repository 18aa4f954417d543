title: "Ansible playbooks"
minutes: 45
skills: [Ansible]
fileName: playbook.yaml
hints:
  - "Use the `apt`, `template` and `service` modules instead of `shell`."
  - "`notify: Reload nginx` lines up with the module's name, and must match the handler's `name` exactly."
  - "`handlers` lines up with `tasks`. The handler uses `service` with `state: reloaded`."
checks:
  - name: "Targets the web group as root"
    code: |
      query_play() {
        yaml-to-json playbook.yaml | jq -r '.[0] | walk(if type == "object" then with_entries(.key |= ltrimstr("ansible.builtin.")) elif . == "yes" then true else . end) | '"$1"
      }
      query_play '"hosts: \(.hosts), become: \(.become)"'
    expected: |
      hosts: web, become: true
  - name: "Uses idempotent modules in order"
    code: |
      query_play() {
        yaml-to-json playbook.yaml | jq -r '.[0] | walk(if type == "object" then with_entries(.key |= ltrimstr("ansible.builtin.")) elif . == "yes" then true else . end) | '"$1"
      }
      query_play '[.tasks[] | keys[] | select(IN("apt", "template", "service", "shell", "command"))] | join(", ")'
    expected: |
      apt, template, service
  - name: "Installs, starts and enables nginx"
    code: |
      query_play() {
        yaml-to-json playbook.yaml | jq -r '.[0] | walk(if type == "object" then with_entries(.key |= ltrimstr("ansible.builtin.")) elif . == "yes" then true else . end) | '"$1"
      }
      query_play '.tasks[] | (.apt // empty | "\([.name] | flatten | join(",")) \(.state // "present")"), (.service // empty | "\(.name) \(.state), enabled: \(.enabled)")'
    expected: |
      nginx present
      nginx started, enabled: true
  - name: "Reloads nginx when the settings change"
    code: |
      query_play() {
        yaml-to-json playbook.yaml | jq -r '.[0] | walk(if type == "object" then with_entries(.key |= ltrimstr("ansible.builtin.")) elif . == "yes" then true else . end) | '"$1"
      }
      query_play '(.tasks[] | select(.template) | "\(.template.src) to \(.template.dest)", "Notifies: \([.notify] | flatten | join(", "))"), (.handlers[]? | "\(.name): \(.service.name) \(.service.state)")'
    expected: |
      shop.conf.j2 to /etc/nginx/conf.d/shop.conf
      Notifies: Reload nginx
      Reload nginx: nginx reloaded
