# The list of works is indicative, but the title enumerates the amines that it covers.
tableId: RG-15ter
hash: 3f7bf5da7d65c89324aa5f8194f7aa7d63dd26b5021eeada7e7f065a58196e25
hasClosedAgentList: true
