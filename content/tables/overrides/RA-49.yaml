# The condition printed in the last cell names sections A and B.
tableId: RA-49
hash: cf36c34d41f3ac0ccefcbe0cc421401e44de4c9795050b338acc30f82fbec4f9
rows:
  - condition: A5.4
    rows:
      - { heading: A2.1-2, designation: A2.3 }
      - { heading: A3, rows: [4, { designation: A5.1-3 }] }
