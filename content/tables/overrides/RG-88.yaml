# One work list, common to every disease, is spread over several grid rows.
tableId: RG-88
hash: 3ff0230844e8e076d81553af6aa2452ea9b6ad7b740f2da738c94b517dbb2d69
rows:
  - { works: C2:C5, rows: [2-5] }
