# One work list, common to every disease, is spread over several grid rows.
tableId: RG-1
hash: ba64977ab9ae19a23809fff0a3822f02d472409db29483abbe8fd8e7f84b73b5
rows:
  - { works: C2:C3, rows: [2-9] }
