title: "Project: departure board"
minutes: 60
skills: [React, HTML]
fileName: Board.jsx
hints:
  - "Write a `TrainRow` component that returns one `tr` with three `td` cells."
  - "Test `isCancelled` before the delay, because a cancelled train may have a delay too."
  - "Sort a copy with `a.time.localeCompare(b.time)`."
checks:
  - name: "Lists trains by time with their status"
    code: |
      const trains = [
        { id: 1, name: 'Rajdhani', time: '16:55', delayMinutes: 35, isCancelled: false },
        { id: 2, name: 'Shatabdi', time: '06:05', delayMinutes: 0, isCancelled: false },
      ];
      const printRows = () => document.querySelectorAll('tbody tr').forEach((row) => console.log([...row.children].map((cell) => cell.textContent).join(' | ')));
      render(<Board trains={trains} />);
      printRows();
    expected: |
      06:05 | Shatabdi | On time
      16:55 | Rajdhani | Late by 35 min
  - name: "Shows Cancelled even when there is a delay"
    code: |
      const trains = [
        { id: 1, name: 'Rajdhani', time: '16:55', delayMinutes: 35, isCancelled: false },
        { id: 2, name: 'Shatabdi', time: '06:05', delayMinutes: 0, isCancelled: false },
      ];
      const printRows = () => document.querySelectorAll('tbody tr').forEach((row) => console.log([...row.children].map((cell) => cell.textContent).join(' | ')));
      render(<Board trains={[{ ...trains[0], isCancelled: true }]} />);
      printRows();
    expected: |
      16:55 | Rajdhani | Cancelled
  - name: "Leaves the trains prop unchanged"
    code: |
      const trains = [
        { id: 1, name: 'Rajdhani', time: '16:55', delayMinutes: 35, isCancelled: false },
        { id: 2, name: 'Shatabdi', time: '06:05', delayMinutes: 0, isCancelled: false },
      ];
      const printRows = () => document.querySelectorAll('tbody tr').forEach((row) => console.log([...row.children].map((cell) => cell.textContent).join(' | ')));
      render(<Board trains={trains} />);
      console.log(trains.map((train) => train.name).join(', '));
    expected: |
      Rajdhani, Shatabdi
  - name: "Shows a message when there are no trains"
    code: |
      const trains = [
        { id: 1, name: 'Rajdhani', time: '16:55', delayMinutes: 35, isCancelled: false },
        { id: 2, name: 'Shatabdi', time: '06:05', delayMinutes: 0, isCancelled: false },
      ];
      const printRows = () => document.querySelectorAll('tbody tr').forEach((row) => console.log([...row.children].map((cell) => cell.textContent).join(' | ')));
      console.log(render(<Board trains={[]} />).container.textContent);
    expected: |
      No departures
