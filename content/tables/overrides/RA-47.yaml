# One work list is spread over three grid rows. The heading of B shares a cell with its first item.
tableId: RA-47
hash: bcc6e2c3b3ad87ae86ccbf09276ac879c6d8cae29a1a53712afbb193e5caf324
rows:
  - works: C2:C4
    rows:
      - 2
      - heading: A3.1-2
        rows: [{ designation: A3.3 }, 4-5]
      - 6-8
