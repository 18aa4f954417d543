title: "Effects and cleanup"
minutes: 40
skills: [React]
fileName: Connection.jsx
hints:
  - "In an effect, call `window.addEventListener` for both `online` and `offline`."
  - "Return a function that calls `removeEventListener` with the very same handler functions."
  - "Use a second effect with `[unreadCount]` as its dependencies to set `document.title`."
checks:
  - name: "Follows the offline and online events"
    code: |
      const { container } = render(<Connection unreadCount={0} />);
      console.log(container.textContent);
      for (const type of ['offline', 'online']) {
        fireEvent(window, new window.Event(type));
        console.log(container.textContent);
      }
    expected: |
      Online
      Offline
      Online
  - name: "Updates the title when the count changes"
    code: |
      const { rerender } = render(<Connection unreadCount={3} />);
      console.log(document.title);
      rerender(<Connection unreadCount={4} />);
      console.log(document.title);
    expected: |
      Inbox (3)
      Inbox (4)
  - name: "Removes its listeners on unmount"
    code: |
      const { addEventListener, removeEventListener } = window;
      let listeners = [];
      window.addEventListener = (type, handler, options) => {
        if (type.endsWith('line')) listeners.push({ type, handler, signal: options?.signal });
      };
      window.removeEventListener = (type, handler) => {
        listeners = listeners.filter((listener) => listener.type !== type || listener.handler !== handler);
      };
      const countListeners = () => listeners.filter(({ signal }) => !signal?.aborted).length;
      try {
        const { unmount } = render(<Connection unreadCount={0} />);
        console.log('Listeners while mounted:', countListeners());
        unmount();
        console.log('Listeners after unmount:', countListeners());
      } finally {
        Object.assign(window, { addEventListener, removeEventListener });
      }
    expected: |
      Listeners while mounted: 2
      Listeners after unmount: 0
