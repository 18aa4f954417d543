title: "Project: expense tracker"
minutes: 70
skills: [React, JavaScript]
fileName: Expenses.jsx
hints:
  - "Keep an array of `{ id, amount }` objects in state, and derive the total with `reduce`."
  - "Convert the text with `Number(text)`, and continue only when the result is greater than 0."
  - "Add with `[...expenses, expense]`, and delete with `filter` on the id."
checks:
  - name: "Lists amounts and adds them as numbers"
    code: |
      render(<Expenses />);
      const addAmounts = (...values) => values.forEach((value) => {
        fireEvent.change(screen.getByLabelText('Amount'), { target: { value } });
        fireEvent.submit(document.querySelector('form'));
      });
      const deleteRow = (index) => fireEvent.click(screen.getAllByText('Delete')[index]);
      const printExpenses = () => console.log([...document.querySelectorAll('li, output')].map((row) => row.textContent.replace('Delete', '').trim()).join(' | '));
      addAmounts('40', '60');
      printExpenses();
    expected: |
      ₹40 | ₹60 | Total: ₹100
  - name: "Ignores empty, negative and non-numeric text"
    code: |
      render(<Expenses />);
      const addAmounts = (...values) => values.forEach((value) => {
        fireEvent.change(screen.getByLabelText('Amount'), { target: { value } });
        fireEvent.submit(document.querySelector('form'));
      });
      const deleteRow = (index) => fireEvent.click(screen.getAllByText('Delete')[index]);
      const printExpenses = () => console.log([...document.querySelectorAll('li, output')].map((row) => row.textContent.replace('Delete', '').trim()).join(' | '));
      addAmounts('', '-5', 'chai', '0', '15');
      printExpenses();
    expected: |
      ₹15 | Total: ₹15
  - name: "Deletes one of two equal amounts"
    code: |
      render(<Expenses />);
      const addAmounts = (...values) => values.forEach((value) => {
        fireEvent.change(screen.getByLabelText('Amount'), { target: { value } });
        fireEvent.submit(document.querySelector('form'));
      });
      const deleteRow = (index) => fireEvent.click(screen.getAllByText('Delete')[index]);
      const printExpenses = () => console.log([...document.querySelectorAll('li, output')].map((row) => row.textContent.replace('Delete', '').trim()).join(' | '));
      addAmounts('20', '75', '20');
      deleteRow(0);
      printExpenses();
    expected: |
      ₹75 | ₹20 | Total: ₹95
  - name: "Deletes correctly after adding again"
    code: |
      render(<Expenses />);
      const addAmounts = (...values) => values.forEach((value) => {
        fireEvent.change(screen.getByLabelText('Amount'), { target: { value } });
        fireEvent.submit(document.querySelector('form'));
      });
      const deleteRow = (index) => fireEvent.click(screen.getAllByText('Delete')[index]);
      const printExpenses = () => console.log([...document.querySelectorAll('li, output')].map((row) => row.textContent.replace('Delete', '').trim()).join(' | '));
      addAmounts('10', '20');
      deleteRow(0);
      addAmounts('30');
      deleteRow(1);
      printExpenses();
    expected: |
      ₹20 | Total: ₹20
