title: "Project: station search"
minutes: 70
skills: [React, REST APIs]
fileName: Stations.jsx
hints:
  - "Trim the query outside the effect, and use the trimmed text as the dependency."
  - "Declare `let isCurrent = true` in the effect, and set it to false in the cleanup."
  - "Test `isCurrent` before storing a result and also before storing a failure."
checks:
  - name: "Sends no request for one character"
    code: |
      const requests = [];
      globalThis.fetch = (url) => new Promise((resolve) => requests.push({ url, resolve }));
      const sendResponse = (index, names) => act(async () => requests[index]?.resolve({ ok: names !== null, json: async () => names.map((name) => ({ code: name, name })) }));
      const { container, rerender } = render(<Stations query="" />);
      const setQuery = (query) => rerender(<Stations query={query} />);
      setQuery(' m ');
      console.log(container.textContent, '| requests:', requests.length);
    expected: |
      Keep typing | requests: 0
  - name: "Searches for the trimmed text and lists names"
    code: |
      const requests = [];
      globalThis.fetch = (url) => new Promise((resolve) => requests.push({ url, resolve }));
      const sendResponse = (index, names) => act(async () => requests[index]?.resolve({ ok: names !== null, json: async () => names.map((name) => ({ code: name, name })) }));
      const { container, rerender } = render(<Stations query="" />);
      const setQuery = (query) => rerender(<Stations query={query} />);
      setQuery(' ma ');
      console.log(container.textContent, String(requests[0]?.url));
      await sendResponse(0, ['Madurai', 'Mathura']);
      console.log(screen.queryAllByRole('listitem').map((item) => item.textContent).join(', '));
    expected: |
      Searching /api/stations?q=ma
      Madurai, Mathura
  - name: "Tells no results apart from a failure"
    code: |
      const requests = [];
      globalThis.fetch = (url) => new Promise((resolve) => requests.push({ url, resolve }));
      const sendResponse = (index, names) => act(async () => requests[index]?.resolve({ ok: names !== null, json: async () => names.map((name) => ({ code: name, name })) }));
      const { container, rerender } = render(<Stations query="" />);
      const setQuery = (query) => rerender(<Stations query={query} />);
      setQuery('zz');
      await sendResponse(0, []);
      console.log(container.textContent);
      setQuery('ko');
      console.log(container.textContent);
      await sendResponse(1, null);
      console.log(container.textContent);
    expected: |
      No stations
      Searching
      Search failed
  - name: "Ignores late results and late errors"
    code: |
      const requests = [];
      globalThis.fetch = (url) => new Promise((resolve) => requests.push({ url, resolve }));
      const sendResponse = (index, names) => act(async () => requests[index]?.resolve({ ok: names !== null, json: async () => names.map((name) => ({ code: name, name })) }));
      const { container, rerender } = render(<Stations query="" />);
      const setQuery = (query) => rerender(<Stations query={query} />);
      ['ma', 'mad', 'madu'].forEach(setQuery);
      await sendResponse(2, ['Madurai']);
      await sendResponse(0, ['Mathura']);
      await sendResponse(1, null);
      console.log(container.textContent);
    expected: |
      Madurai
