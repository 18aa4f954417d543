title: "Controlled forms"
minutes: 40
skills: [React, HTML]
fileName: RechargeForm.jsx
hints:
  - "Give the input `value={mobile}` and an `onChange` that stores `event.target.value`."
  - "Put `onSubmit` on the form, and call `event.preventDefault()` first."
  - "Remove spaces with `mobile.replaceAll(' ', '')`, then test with `/^[6-9]\\d{9}$/`."
checks:
  - name: "Sends only valid numbers, without spaces"
    code: |
      const sentNumbers = [];
      render(<RechargeForm onRecharge={(mobile) => sentNumbers.push(mobile)} />);
      const input = screen.getByLabelText('Mobile');
      const submitNumber = (value) => {
        fireEvent.change(input, { target: { value } });
        return fireEvent.submit(document.querySelector('form'));
      };
      const getError = () => document.querySelector('p')?.textContent || 'no error';
      ['12345', '5876543210', '98765432101', '98765 432 10'].forEach(submitNumber);
      console.log(JSON.stringify(sentNumbers));
    expected: |
      ["9876543210"]
  - name: "Shows an error and keeps the typed text"
    code: |
      const sentNumbers = [];
      render(<RechargeForm onRecharge={(mobile) => sentNumbers.push(mobile)} />);
      const input = screen.getByLabelText('Mobile');
      const submitNumber = (value) => {
        fireEvent.change(input, { target: { value } });
        return fireEvent.submit(document.querySelector('form'));
      };
      const getError = () => document.querySelector('p')?.textContent || 'no error';
      submitNumber('98765');
      console.log(`[${input.value}] ${getError()}`);
    expected: |
      [98765] Enter a valid mobile number
  - name: "Clears the input and error after success"
    code: |
      const sentNumbers = [];
      render(<RechargeForm onRecharge={(mobile) => sentNumbers.push(mobile)} />);
      const input = screen.getByLabelText('Mobile');
      const submitNumber = (value) => {
        fireEvent.change(input, { target: { value } });
        return fireEvent.submit(document.querySelector('form'));
      };
      const getError = () => document.querySelector('p')?.textContent || 'no error';
      submitNumber('98765');
      submitNumber('6000000001');
      console.log(`[${input.value}] ${getError()}`);
    expected: |
      [] no error
  - name: "Prevents the page reload"
    code: |
      const sentNumbers = [];
      render(<RechargeForm onRecharge={(mobile) => sentNumbers.push(mobile)} />);
      const input = screen.getByLabelText('Mobile');
      const submitNumber = (value) => {
        fireEvent.change(input, { target: { value } });
        return fireEvent.submit(document.querySelector('form'));
      };
      const getError = () => document.querySelector('p')?.textContent || 'no error';
      console.log(submitNumber('1') ? 'page reloads' : 'page stays');
    expected: |
      page stays
