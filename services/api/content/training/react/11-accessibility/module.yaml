title: "Accessible components"
minutes: 40
skills: [React, Accessibility, HTML]
fileName: Field.jsx
hints:
  - "Call `useId()` once, and add a suffix to it for the error's id."
  - "Replace the `span` with `<label htmlFor={id}>`, and give the input `id={id}`."
  - "Use `aria-describedby={error ? errorId : undefined}`, and `role=\"alert\"` on the paragraph."
checks:
  - name: "Labels each input separately"
    code: |
      render(<><Field label="PAN" /><Field label="IFSC" /></>);
      const inputs = screen.getAllByRole('textbox');
      for (const label of ['PAN', 'IFSC']) console.log(label, 'labels input', inputs.indexOf(screen.getByLabelText(label)) + 1);
    expected: |
      PAN labels input 1
      IFSC labels input 2
  - name: "Announces an error and marks the input"
    code: |
      render(<Field label="PAN" error="Enter 10 characters" />);
      console.log(screen.getByRole('alert').textContent);
      console.log('aria-invalid:', screen.getByRole('textbox').getAttribute('aria-invalid'));
    expected: |
      Enter 10 characters
      aria-invalid: true
  - name: "Describes each input with its own error"
    code: |
      render(<><Field label="PAN" error="Too short" /><Field label="IFSC" error="Unknown bank" /></>);
      for (const input of screen.getAllByRole('textbox')) console.log(document.getElementById(input.getAttribute('aria-describedby'))?.textContent ?? 'no description');
    expected: |
      Too short
      Unknown bank
  - name: "Reports no problem on a valid field"
    code: |
      render(<Field label="PAN" />);
      console.log('Alerts:', screen.queryAllByRole('alert').length);
      console.log('Marked inputs:', document.querySelectorAll('[aria-invalid="true"], [aria-describedby]').length);
    expected: |
      Alerts: 0
      Marked inputs: 0
