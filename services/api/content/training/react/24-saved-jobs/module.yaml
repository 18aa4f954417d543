title: "Project: saved jobs"
minutes: 90
skills: [React, REST APIs, Accessibility]
fileName: SaveJob.jsx
hints:
  - "Keep three pieces of state: whether the job is saved, whether a request is pending, and whether it failed."
  - "Change the saved state before `await fetch(...)`, and restore it in `catch`."
  - "Throw when `response.ok` is false, and enable the button again in `finally`."
checks:
  - name: "Saves at once and waits for the server"
    code: |
      const requests = [];
      globalThis.fetch = (url, options) => new Promise((resolve, reject) => requests.push({ url, method: options?.method, resolve, reject }));
      const sendResponse = (status) => act(async () => requests.at(-1)?.resolve({ ok: status < 300, status, json: async () => ({}) }));
      const clickSave = () => fireEvent.click(screen.getByText('Save'));
      const printState = () => {
        const button = screen.getByText('Save');
        console.log(`pressed: ${button.getAttribute('aria-pressed')}, ${button.disabled ? 'disabled' : 'enabled'}, ${screen.queryByRole('alert')?.textContent || 'no alert'}`);
      };
      render(<SaveJob jobId={42} isInitiallySaved={false} />);
      clickSave();
      printState();
      await sendResponse(204);
      printState();
    expected: |
      pressed: true, disabled, no alert
      pressed: true, enabled, no alert
  - name: "Sends PUT to save and DELETE to remove"
    code: |
      const requests = [];
      globalThis.fetch = (url, options) => new Promise((resolve, reject) => requests.push({ url, method: options?.method, resolve, reject }));
      const sendResponse = (status) => act(async () => requests.at(-1)?.resolve({ ok: status < 300, status, json: async () => ({}) }));
      const clickSave = () => fireEvent.click(screen.getByText('Save'));
      const printState = () => {
        const button = screen.getByText('Save');
        console.log(`pressed: ${button.getAttribute('aria-pressed')}, ${button.disabled ? 'disabled' : 'enabled'}, ${screen.queryByRole('alert')?.textContent || 'no alert'}`);
      };
      render(<SaveJob jobId={42} isInitiallySaved={false} />);
      clickSave();
      await sendResponse(204);
      clickSave();
      await sendResponse(204);
      for (const { method, url } of requests) console.log(method, url);
    expected: |
      PUT /api/saved/42
      DELETE /api/saved/42
  - name: "Rolls back after an error status"
    code: |
      const requests = [];
      globalThis.fetch = (url, options) => new Promise((resolve, reject) => requests.push({ url, method: options?.method, resolve, reject }));
      const sendResponse = (status) => act(async () => requests.at(-1)?.resolve({ ok: status < 300, status, json: async () => ({}) }));
      const clickSave = () => fireEvent.click(screen.getByText('Save'));
      const printState = () => {
        const button = screen.getByText('Save');
        console.log(`pressed: ${button.getAttribute('aria-pressed')}, ${button.disabled ? 'disabled' : 'enabled'}, ${screen.queryByRole('alert')?.textContent || 'no alert'}`);
      };
      render(<SaveJob jobId={7} isInitiallySaved={true} />);
      clickSave();
      await sendResponse(500);
      printState();
    expected: |
      pressed: true, enabled, Try again
  - name: "Recovers from a network failure"
    code: |
      const requests = [];
      globalThis.fetch = (url, options) => new Promise((resolve, reject) => requests.push({ url, method: options?.method, resolve, reject }));
      const sendResponse = (status) => act(async () => requests.at(-1)?.resolve({ ok: status < 300, status, json: async () => ({}) }));
      const clickSave = () => fireEvent.click(screen.getByText('Save'));
      const printState = () => {
        const button = screen.getByText('Save');
        console.log(`pressed: ${button.getAttribute('aria-pressed')}, ${button.disabled ? 'disabled' : 'enabled'}, ${screen.queryByRole('alert')?.textContent || 'no alert'}`);
      };
      render(<SaveJob jobId={7} isInitiallySaved={false} />);
      clickSave();
      await act(async () => requests.at(-1)?.reject(new TypeError('Failed to fetch')));
      printState();
      clickSave();
      printState();
    expected: |
      pressed: false, enabled, Try again
      pressed: true, disabled, no alert
