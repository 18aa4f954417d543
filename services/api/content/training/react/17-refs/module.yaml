title: "Refs and focus"
minutes: 35
skills: [React, Accessibility]
fileName: PayForm.jsx
hints:
  - "Create `inputRef` with `useRef(null)` and pass it as `ref={inputRef}`."
  - "Read `inputRef.current.value`, and call `inputRef.current.focus()` when it has no `@`."
  - "Keep a second ref, `hasPaidRef`, and set its `current` to true just before calling `onPay`."
checks:
  - name: "Focuses the invalid input without paying"
    code: |
      const payments = [];
      const createForms = () => <><PayForm onPay={(upiId) => payments.push(upiId)} /><PayForm onPay={(upiId) => payments.push(upiId)} /></>;
      const { rerender } = render(createForms());
      const inputs = screen.getAllByLabelText('UPI ID');
      const submitForm = (index, value) => {
        fireEvent.change(inputs[index], { target: { value } });
        fireEvent.submit(document.querySelectorAll('form')[index]);
      };
      submitForm(1, 'anita');
      console.log('Focused input:', inputs.indexOf(document.activeElement) + 1, '| payments:', payments.length);
    expected: |
      Focused input: 2 | payments: 0
  - name: "Pays after the ID is corrected"
    code: |
      const payments = [];
      const createForms = () => <><PayForm onPay={(upiId) => payments.push(upiId)} /><PayForm onPay={(upiId) => payments.push(upiId)} /></>;
      const { rerender } = render(createForms());
      const inputs = screen.getAllByLabelText('UPI ID');
      const submitForm = (index, value) => {
        fireEvent.change(inputs[index], { target: { value } });
        fireEvent.submit(document.querySelectorAll('form')[index]);
      };
      submitForm(0, 'anita');
      submitForm(0, 'anita@bank');
      console.log(payments.join(', '));
    expected: |
      anita@bank
  - name: "Pays once despite repeats and a re-render"
    code: |
      const payments = [];
      const createForms = () => <><PayForm onPay={(upiId) => payments.push(upiId)} /><PayForm onPay={(upiId) => payments.push(upiId)} /></>;
      const { rerender } = render(createForms());
      const inputs = screen.getAllByLabelText('UPI ID');
      const submitForm = (index, value) => {
        fireEvent.change(inputs[index], { target: { value } });
        fireEvent.submit(document.querySelectorAll('form')[index]);
      };
      submitForm(0, 'anita@bank');
      submitForm(0, 'anita@bank');
      rerender(createForms());
      submitForm(0, 'anita@bank');
      console.log('Payments:', payments.length);
    expected: |
      Payments: 1
  - name: "Keeps two forms independent"
    code: |
      const payments = [];
      const createForms = () => <><PayForm onPay={(upiId) => payments.push(upiId)} /><PayForm onPay={(upiId) => payments.push(upiId)} /></>;
      const { rerender } = render(createForms());
      const inputs = screen.getAllByLabelText('UPI ID');
      const submitForm = (index, value) => {
        fireEvent.change(inputs[index], { target: { value } });
        fireEvent.submit(document.querySelectorAll('form')[index]);
      };
      submitForm(0, 'anita@bank');
      submitForm(1, 'joseph@bank');
      console.log(payments.join(', '));
    expected: |
      anita@bank, joseph@bank
