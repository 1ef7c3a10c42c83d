# C2 names sections A to C, and C7 sections D to F. Sections C and D run over several grid rows.
tableId: RA-10
hash: 3c786dbb6b207e3a2aa8ba9cb0efa50277d3a6c95083da63efa4c795826537c1
rows:
  - works: C2
    rows:
      - 2-3
      - heading: A4.1-2
        delay: B4
        rows: [{ designation: A4.3-5 }, { designation: A5:A6 }]
  - works: C7
    rows:
      - designation: A7:A8
      - 9
      - { heading: A10, rows: [11-15] }
