# C3 applies to all of section A. Section B has one delay, and works per disease under one lead-in.
tableId: RG-25
hash: 1fa459677c732b6719d5e74dbf39a7f7451c490b672976b00d451c3719cc13ba
rows:
  - { heading: A2 A3, works: C3, rows: [4-6] }
  - heading: A7 A8
    delay: B8
    rows:
      - heading: A9
        rows:
          - { designation: A10, works: C8 C10 }
          - { designation: A11, works: C8 C11 }
          - { designation: A12, works: C8 C12 }
  - heading: A13 A14
    rows:
      - designation: A15:A16
      - designation: A17:A18
