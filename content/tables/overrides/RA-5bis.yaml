# A2.1 and the work list apply to the three stages. A4.5 names the second and third.
tableId: RA-5bis
hash: 0946cfb0c4eff2d755835dc2b28d8c8242290d31aee1928f811edbefdbc2359e
rows:
  - heading: A2.1
    works: C3
    rows:
      - { heading: A2.2, designation: A2.3 }
      - { heading: A3.1, designation: A3.2-10, condition: A4.5 }
      - { heading: A4.1, designation: A4.2-4, condition: A4.5 }
