# B2.2 is a condition on the disease, not a delay: RG-42 prints it in the designation.
# The LEGI article itself skips from item 7° to item 12°.
tableId: RA-46
hash: d206131cf63601d14a211362831c49b542165323675ec21ed2cbb16987db7186
rows:
  - { designation: A2, delay: B2.1, condition: B2.2 }
