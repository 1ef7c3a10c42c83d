families: [other-chemicals]
entries:
  - name: iodoforme
    cas: { 75-47-8: sandre }
    synonyms: [triiodométhane, iodoform]
    links: { RG-12: triiodométhane, RA-21: triiodométhane }
  - name: tétrabromométhane
    cas: { 558-13-4: pubchem }
    synonyms: [tétrabromure de carbone, carbon tetrabromide]
    links: { RG-12: tétrabromométhane, RA-21: tétrabromométhane }
  - name: dichloroacétylène
    cas: { 7572-29-4: clp }
    synonyms: [dichloroéthyne]
    links: { RG-12: dichloroacétylène, RA-21: dichloroacétylène }
  - name: bis(chlorométhyl)éther
    cas: { 542-88-1: clp }
    synonyms:
      [BCME, éther bis-chlorométhylique, oxyde de bis(chlorométhyle), bis(chlorométhyle) éther]
    links: { RG-81: bis (chlorométhyle) éther }
  - name: chlorométhyl-méthyléther
    cas: { 107-30-2: clp }
    synonyms: [CMME, oxyde de chlorométhyle et de méthyle, chlorodiméthyléther]
    links: { RG-81: fabrication du chlorométhyl-méthyléther }
