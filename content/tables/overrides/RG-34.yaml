# The condition printed under D names sections A to D.
tableId: RG-34
hash: 4232bb15f65f2bd62aead7a348b91202362bfc48034f843a19e5afb278905d61
rows:
  - condition: A5.3
    rows: [2-4, { designation: A5.1-2 }]
  - 6
