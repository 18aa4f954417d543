title: "Loading and error states"
minutes: 45
skills: [React, REST APIs]
fileName: MandiPrice.jsx
hints:
  - "Keep a status in state: `'loading'`, `'ready'` or `'failed'`."
  - "Define an async function inside the effect and call it. Throw when `response.ok` is false, and catch the error."
  - "For Retry, keep an `attempt` number in state, list it as a dependency and increase it on click."
checks:
  - name: "Shows Loading and then the price"
    code: |
      const requests = [];
      globalThis.fetch = (url) => new Promise((resolve, reject) => requests.push({ url, resolve, reject }));
      const sendResponse = (status, body) => act(async () => requests.at(-1)?.resolve({ ok: status === 200, status, json: async () => body }));
      const { container, rerender } = render(<MandiPrice crop="onion" />);
      console.log(container.textContent);
      await sendResponse(200, { rupees: 32 });
      console.log(container.textContent);
      console.log(requests.map(({ url }) => url).join(', '));
    expected: |
      Loading
      ₹32 per kg
      /api/prices/onion
  - name: "Reports an error status"
    code: |
      const requests = [];
      globalThis.fetch = (url) => new Promise((resolve, reject) => requests.push({ url, resolve, reject }));
      const sendResponse = (status, body) => act(async () => requests.at(-1)?.resolve({ ok: status === 200, status, json: async () => body }));
      const { container, rerender } = render(<MandiPrice crop="onion" />);
      await sendResponse(500, {});
      console.log(container.querySelector('p').textContent);
    expected: |
      Could not load
  - name: "Retries after a network failure"
    code: |
      const requests = [];
      globalThis.fetch = (url) => new Promise((resolve, reject) => requests.push({ url, resolve, reject }));
      const sendResponse = (status, body) => act(async () => requests.at(-1)?.resolve({ ok: status === 200, status, json: async () => body }));
      const { container, rerender } = render(<MandiPrice crop="onion" />);
      await act(async () => requests.at(-1)?.reject(new TypeError('Failed to fetch')));
      fireEvent.click(screen.getByText('Retry'));
      console.log(container.textContent);
      await sendResponse(200, { rupees: 28 });
      console.log(container.textContent);
    expected: |
      Loading
      ₹28 per kg
  - name: "Loads again for a different crop"
    code: |
      const requests = [];
      globalThis.fetch = (url) => new Promise((resolve, reject) => requests.push({ url, resolve, reject }));
      const sendResponse = (status, body) => act(async () => requests.at(-1)?.resolve({ ok: status === 200, status, json: async () => body }));
      const { container, rerender } = render(<MandiPrice crop="onion" />);
      await sendResponse(200, { rupees: 32 });
      rerender(<MandiPrice crop="tomato" />);
      console.log(container.textContent, String(requests.at(-1)?.url));
    expected: |
      Loading /api/prices/tomato
