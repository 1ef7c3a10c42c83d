# A3 is a manifestation associated with siderosis, not a separate disease.
tableId: RG-44
hash: f621eb7fe68e927bfa483a5b0bcb3b95f62e50fc92fda298fcf965e34df799f6
rows:
  - designation: A2:A3
