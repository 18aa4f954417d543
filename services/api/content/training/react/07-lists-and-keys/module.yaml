title: "Lists and keys"
minutes: 35
skills: [React]
fileName: Attendance.jsx
hints:
  - "Return the paragraph early when `students.length === 0`."
  - "Use `students.map` inside the `ul`, with `key={student.id}` on each `li`."
  - "Wrap the checkbox and the name together in a `label`."
checks:
  - name: "Shows one item per student"
    code: |
      render(<Attendance students={[{ id: 1, name: 'Rahul' }, { id: 2, name: 'Zoya' }]} />);
      console.log(screen.getAllByRole('listitem').map((item) => item.textContent.trim()).join(', '));
    expected: |
      Rahul, Zoya
  - name: "Keeps a tick with its student after an insert"
    code: |
      const students = [{ id: 1, name: 'Rahul' }, { id: 2, name: 'Zoya' }];
      const { rerender } = render(<Attendance students={students} />);
      fireEvent.click(screen.getByLabelText('Rahul'));
      rerender(<Attendance students={[{ id: 3, name: 'Rahul' }, ...students]} />);
      console.log(screen.getAllByRole('checkbox').map((box) => (box.checked ? 'present' : 'absent')).join(', '));
    expected: |
      absent, present, absent
  - name: "Shows a message instead of an empty list"
    code: |
      const { container } = render(<Attendance students={[]} />);
      console.log(container.textContent);
      console.log('Lists:', screen.queryAllByRole('list').length);
    expected: |
      No students yet
      Lists: 0
