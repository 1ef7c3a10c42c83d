# A2 applies to every row. The lead-ins C3 and C7 name the sections that their works apply to.
tableId: RG-46
hash: d170a71351ba609ffa07b7e4cd026e711a1a6d23110dfc20768bbf1cbcb191c4
rows:
  - condition: A2
    rows:
      - { designation: A3:A4, works: C3:C5 }
      - { designation: A5:A6, works: C3:C5 }
      - { designation: A7:A9, works: C3:C9 }
