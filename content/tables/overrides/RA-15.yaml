# A2 applies to the mycoses, as in RG-46. The lead-ins of C2 name the sections that they apply to.
tableId: RA-15
hash: 555f65a174b722cd5ae2c4beaf4332774f957e57ec4e11cc6de3f7de191b19ba
rows:
  - condition: A2
    rows:
      - { works: C2.1-5, rows: [3-4] }
      - 5
  - 6-7
