families: [solvents]
entries:
  - name: sulfure de carbone
    cas: { 75-15-0: labour_code }
    synonyms: [disulfure de carbone, bisulfure de carbone, CS2, carbon disulfide, carbon disulphide]
    classes: [pesticides]
    links:
      RG-22: emploi du sulfure de carbone
      RA-8: emploi de sulfure de carbone
