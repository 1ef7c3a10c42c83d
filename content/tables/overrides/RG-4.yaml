# Four diseases and their delays are stacked in one grid row.
tableId: RG-4
hash: 0761233f35651a18971aff5266379b1cc89ca7c0ddd688b9d431079a995e17e5
rows:
  - works: C2:C5
    rows:
      - { designation: A2.1, delay: B2.1 }
      - { designation: A2.2, delay: B2.2 }
      - { designation: A2.3, delay: B2.3 }
      - { designation: A2.4, delay: B2.4 }
