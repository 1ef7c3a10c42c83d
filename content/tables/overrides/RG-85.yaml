# The list of works is indicative, but the title enumerates the four products that it covers.
tableId: RG-85
hash: 0b827b95afb2a1621734c9013a21d482199a17beba7ec6889b628fb021a185af
hasClosedAgentList: true
