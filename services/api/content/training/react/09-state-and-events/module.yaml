title: "State and events"
minutes: 40
skills: [React]
fileName: TicketPicker.jsx
hints:
  - "Start with `const [count, setCount] = useState(1)`."
  - "Pass a function to the event: `onClick={() => setCount(count + 1)}`."
  - "Use `disabled={count === 1}`, and calculate the total as `count * price` in the JSX."
checks:
  - name: "Adds two tickets and removes one"
    code: |
      const { rerender } = render(<TicketPicker price={180} maxCount={3} />);
      const clickButtons = (...names) => names.forEach((name) => fireEvent.click(screen.getByText(name)));
      const printOutput = () => console.log(document.querySelector('output').textContent);
      clickButtons('Add', 'Add', 'Remove');
      printOutput();
    expected: |
      2 for ₹360
  - name: "Disables Remove at one ticket"
    code: |
      const { rerender } = render(<TicketPicker price={180} maxCount={3} />);
      const clickButtons = (...names) => names.forEach((name) => fireEvent.click(screen.getByText(name)));
      const printOutput = () => console.log(document.querySelector('output').textContent);
      console.log(screen.getByText('Remove').disabled ? 'disabled' : 'enabled');
    expected: |
      disabled
  - name: "Stops at the maximum"
    code: |
      const { rerender } = render(<TicketPicker price={180} maxCount={3} />);
      const clickButtons = (...names) => names.forEach((name) => fireEvent.click(screen.getByText(name)));
      const printOutput = () => console.log(document.querySelector('output').textContent);
      clickButtons('Add', 'Add', 'Add');
      printOutput();
      console.log(screen.getByText('Add').disabled ? 'disabled' : 'enabled');
    expected: |
      3 for ₹540
      disabled
  - name: "Follows a change in price"
    code: |
      const { rerender } = render(<TicketPicker price={180} maxCount={3} />);
      const clickButtons = (...names) => names.forEach((name) => fireEvent.click(screen.getByText(name)));
      const printOutput = () => console.log(document.querySelector('output').textContent);
      clickButtons('Add');
      rerender(<TicketPicker price={250} maxCount={3} />);
      printOutput();
    expected: |
      2 for ₹500
