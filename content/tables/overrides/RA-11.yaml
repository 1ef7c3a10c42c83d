# The condition printed under D names sections A to D. The rowspan of the work list omits E.
tableId: RA-11
hash: 5d627a250e36f8a57096aed8a9de0546170f557cac67eafacfbe1e0304eeb709
rows:
  - works: C2
    rows:
      - { rows: [2-4, { designation: A5.1-3 }], condition: A5.4 }
      - 6
