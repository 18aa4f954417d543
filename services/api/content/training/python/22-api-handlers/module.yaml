title: API handlers
minutes: 50
skills: [Python, REST APIs, JSON]
fileName: reviews.py
hints:
  - Collect the names of wrong fields in a list, and return 422 if it is not empty.
  - Test each field's type before its value. The new id is `len(reviews) + 1`.
checks:
  - name: Saves reviews with only the expected fields
    code: |
      import json
      reviews = []
      def print_response(body):
          status, data = post_review(reviews, body)
          print(status, json.dumps(data, sort_keys=True))
      print_response('{"rating": 5, "text": " Crisp dosa "}')
      print_response('{"rating": 1, "text": "Cold", "id": 99, "verified": true}')
      print(len(reviews))
    expected: |
      201 {"id": 1, "rating": 5, "text": "Crisp dosa"}
      201 {"id": 2, "rating": 1, "text": "Cold"}
      2
  - name: Refuses a body that is not a JSON object
    code: |
      import json
      reviews = []
      def print_response(body):
          status, data = post_review(reviews, body)
          print(status, json.dumps(data, sort_keys=True))
      print_response("rating=5")
      print_response("[5]")
    expected: |
      400 {"error": "bad JSON"}
      400 {"error": "bad JSON"}
  - name: Names every wrong field and saves nothing
    code: |
      import json
      reviews = []
      def print_response(body):
          status, data = post_review(reviews, body)
          print(status, json.dumps(data, sort_keys=True))
      print_response('{"rating": 6, "text": "  "}')
      print_response("{}")
      print(reviews)
    expected: |
      422 {"fields": ["rating", "text"]}
      422 {"fields": ["rating", "text"]}
      []
  - name: Refuses values of the wrong type
    code: |
      import json
      reviews = []
      def print_response(body):
          status, data = post_review(reviews, body)
          print(status, json.dumps(data, sort_keys=True))
      print_response('{"rating": true, "text": "Good"}')
      print_response('{"rating": "4", "text": "Good"}')
      print_response('{"rating": 4, "text": 7}')
    expected: |
      422 {"fields": ["rating"]}
      422 {"fields": ["rating"]}
      422 {"fields": ["text"]}
