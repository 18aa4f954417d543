title: "Editing text with sed and awk"
minutes: 40
skills: [Linux, Shell Scripting]
fileName: slow.sh
hints:
  - "Select rows with `awk -F, 'NR > 1 && $3 > 500 { ... }'`."
  - "Inside the braces, `print $1, $3 \"ms\"` puts a space only where the comma is."
  - "Pipe into `sed -E 's/[0-9]{6}([0-9]{4})/XXXXXX\\1/g'`."
checks:
  - name: "Keeps only requests above 500 ms"
    code: |
      write_requests() { printf '%s\n' path,status,millis "$@" > requests.csv; }
      write_requests /home,200,90 /pay,200,1200 /menu,503,500 /cart,200,501
      bash slow.sh requests.csv
    expected: |
      /pay 1200ms
      /cart 501ms
  - name: "Masks a mobile number"
    code: |
      write_requests() { printf '%s\n' path,status,millis "$@" > requests.csv; }
      write_requests /otp/9876543210,200,800
      bash slow.sh requests.csv
    expected: |
      /otp/XXXXXX3210 800ms
  - name: "Masks two numbers on one line"
    code: |
      write_requests() { printf '%s\n' path,status,millis "$@" > requests.csv; }
      write_requests /send/9000000001/9000000002,200,700
      bash slow.sh requests.csv
    expected: |
      /send/XXXXXX0001/XXXXXX0002 700ms
  - name: "Leaves a PIN code alone"
    code: |
      write_requests() { printf '%s\n' path,status,millis "$@" > requests.csv; }
      write_requests /area/560001,200,650
      bash slow.sh requests.csv
    expected: |
      /area/560001 650ms
