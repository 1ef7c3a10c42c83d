# The clause that closes the list of A5 qualifies the disease, not the last item.
tableId: RA-48
hash: a40c2f23ac41c973eb349c5e91e7d97cd86edbde87cb95efdd3f1ee6ad8a0fb2
splitBefore:
  A5: [et ne s'aggravant pas]
