title: DevOps Engineer
description: Start at the Linux shell, then learn Git, Docker, CI/CD, Kubernetes and Ansible, and write the scripts that keep a service running.
months:
  - Linux and the shell
  - Shell scripting
  - Git and configuration
  - Docker and Compose
  - CI/CD and Kubernetes
  - Running production
