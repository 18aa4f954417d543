title: Data Science
description: Go from Python basics to cleaning data with pandas, querying it in SQL, testing ideas with statistics and training your first models.
months:
- Python for data
- NumPy and pandas
- Cleaning real data
- SQL for analysts
- Statistics
- Machine learning
