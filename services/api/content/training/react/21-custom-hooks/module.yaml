title: "Custom hooks"
minutes: 40
skills: [React]
fileName: usePagination.js
hints:
  - "The page count is `Math.max(1, Math.ceil(items.length / pageSize))`."
  - "Store the requested page, and derive the real one with `Math.min(requestedPage, pageCount)`."
  - "The slice starts at `(page - 1) * pageSize`. Move from the derived page, not the stored one."
checks:
  - name: "Starts on the first page and stops there"
    code: |
      const cities = ['Agra', 'Bhopal', 'Cuttack', 'Delhi', 'Erode'];
      const { result, rerender } = renderHook((items) => usePagination(items, 2), { initialProps: cities });
      const callActions = (...names) => names.forEach((name) => act(() => { result.current[name](); }));
      const printPage = () => console.log(`${result.current.page}/${result.current.pageCount} [${result.current.pageItems.join(', ')}]`);
      callActions('goBack');
      printPage();
    expected: |
      1/3 [Agra, Bhopal]
  - name: "Stops at the last page and comes back"
    code: |
      const cities = ['Agra', 'Bhopal', 'Cuttack', 'Delhi', 'Erode'];
      const { result, rerender } = renderHook((items) => usePagination(items, 2), { initialProps: cities });
      const callActions = (...names) => names.forEach((name) => act(() => { result.current[name](); }));
      const printPage = () => console.log(`${result.current.page}/${result.current.pageCount} [${result.current.pageItems.join(', ')}]`);
      callActions('goNext', 'goNext', 'goNext');
      printPage();
      callActions('goBack');
      printPage();
    expected: |
      3/3 [Erode]
      2/3 [Cuttack, Delhi]
  - name: "Moves to the last page when the list shrinks"
    code: |
      const cities = ['Agra', 'Bhopal', 'Cuttack', 'Delhi', 'Erode'];
      const { result, rerender } = renderHook((items) => usePagination(items, 2), { initialProps: cities });
      const callActions = (...names) => names.forEach((name) => act(() => { result.current[name](); }));
      const printPage = () => console.log(`${result.current.page}/${result.current.pageCount} [${result.current.pageItems.join(', ')}]`);
      callActions('goNext', 'goNext');
      rerender(cities.slice(0, 3));
      printPage();
      callActions('goBack');
      printPage();
    expected: |
      2/2 [Cuttack]
      1/2 [Agra, Bhopal]
  - name: "Has one empty page for an empty list"
    code: |
      const cities = ['Agra', 'Bhopal', 'Cuttack', 'Delhi', 'Erode'];
      const { result, rerender } = renderHook((items) => usePagination(items, 2), { initialProps: cities });
      const callActions = (...names) => names.forEach((name) => act(() => { result.current[name](); }));
      const printPage = () => console.log(`${result.current.page}/${result.current.pageCount} [${result.current.pageItems.join(', ')}]`);
      rerender([]);
      printPage();
    expected: |
      1/1 []
