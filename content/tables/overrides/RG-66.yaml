# One work list, common to every disease, is spread over several grid rows.
tableId: RG-66
hash: 83c0d3885aaccba8a1c53b74f1f97828ec4365deb6802c8fc7a673a518ebbf32
rows:
  - { works: C2:C4, rows: [2-4] }
