families: [solvents]
classes:
  - id: liquid-halogenated-hydrocarbons
    label: hydrocarbures halogénés liquides
    links: { RG-84: hydrocarbures halogénés liquides, RA-48: hydrocarbures halogénés liquides }
entries:
  - name: solvants chlorés
    synonyms: [solvants halogénés, hydrocarbures chlorés, chlorinated solvents]
    classes: [liquid-halogenated-hydrocarbons]
    links:
      RG-3: tétrachloréthane
      RG-9: emploi du chlorobenzène comme agent de dégraissage
      RG-11: tétrachlorure de carbone
      RG-12: hydrocarbures aliphatiques halogénés énumérés ci-après
      RA-21: hydrocarbures aliphatiques halogénés énumérés ci-après
      RG-101: trichloréthylène
  - name: dichlorométhane
    cas: { 75-09-2: labour_code }
    synonyms: [chlorure de méthylène, methylene chloride, DCM]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: dichlorométhane, RA-21: dichlorométhane }
  - name: chloroforme
    cas: { 67-66-3: labour_code }
    synonyms: [trichlorométhane, chloroform]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: trichlorométhane, RA-21: trichlorométhane }
  - name: bromoforme
    cas: { 75-25-2: clp }
    synonyms: [tribromométhane, bromoform]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: tribromométhane, RA-21: tribromométhane }
  - name: tétrachlorure de carbone
    cas: { 56-23-5: labour_code }
    synonyms: [tétrachlorométhane, carbon tetrachloride, CCl4]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-11: tétrachlorure de carbone, RA-21: tétrachlorométhane }
  - name: dibromométhane
    cas: { 74-95-3: clp }
    synonyms: [bromure de méthylène, methylene bromide]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RA-21: dibromométhane }
  - name: bromochlorométhane
    cas: { 74-97-5: sandre }
    synonyms: [chlorobromométhane]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RA-21: bromochlorométhane }
  - name: diiodométhane
    cas: { 75-11-6: pubchem }
    synonyms: [iodure de méthylène, methylene iodide]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RA-21: diiodométhane }
  - name: 1,1-dichloroéthane
    cas: { 75-34-3: clp }
    synonyms: [chlorure d'éthylidène]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: '1,1-dichloroéthane', RA-21: '1,1-dichloroéthane' }
  - name: 1,2-dichloroéthane
    cas: { 107-06-2: clp }
    synonyms: [dichlorure d'éthylène, dichloréthane, ethylene dichloride, DCE]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: ['1,2-dichloroéthane', '1,2-dichlo-roéthane'], RA-21: '1,2-dichloroéthane' }
  - name: 1,2-dibromoéthane
    cas: { 106-93-4: clp }
    synonyms: [dibromure d'éthylène, ethylene dibromide, EDB]
    classes: [liquid-halogenated-hydrocarbons, pesticides]
    links: { RG-12: '1,2-dibromoéthane', RA-21: '1,2-dibromoéthane' }
  - name: 1,1,1-trichloroéthane
    cas: { 71-55-6: labour_code }
    synonyms: [méthylchloroforme, T111, methyl chloroform]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: '1,1,1-trichloroéthane', RA-21: '1,1,1-trichloroéthane' }
  - name: trichloréthane
    cas: { 25323-89-1: sandre }
    synonyms: [trichloroéthane]
    classes: [liquid-halogenated-hydrocarbons]
    links:
      RG-12: ['1,1,1-trichloroéthane', '1,1,2-trichloroéthane']
      RA-21: ['1,1,1-trichloroéthane', '1,1,2-trichloroéthane']
  - name: 1,1,2-trichloroéthane
    cas: { 79-00-5: clp }
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: '1,1,2-trichloroéthane', RA-21: '1,1,2-trichloroéthane' }
  - name: 1,1,2,2-tétrabromoéthane
    cas: { 79-27-6: clp }
    synonyms: [tétrabromure d'acétylène, acetylene tetrabromide]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: '1,1,2,2-tétrabromoéthane', RA-21: '1,1,2,2-tétrabromoéthane' }
  - name: 1,1,2,2-tétrachloroéthane
    cas: { 79-34-5: clp }
    synonyms: [tétrachlorure d'acétylène, acetylene tetrachloride]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-3: tétrachloréthane, RA-21: '1,1,2,2-tétrachloroéthane' }
  - name: tétrachloréthane
    cas: { 25322-20-7: tsca }
    synonyms: [tétrachloroéthane]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-3: tétrachloréthane, RA-21: '1,1,2,2-tétrachloroéthane' }
  - name: 1,1,1,2-tétrachloroéthane
    cas: { 630-20-6: canada }
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-3: tétrachloréthane }
  - name: pentachloroéthane
    cas: { 76-01-7: clp }
    synonyms: [pentachloréthane]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: pentachloroéthane, RA-21: pentachloroéthane }
  - name: 1-bromopropane
    cas: { 106-94-5: clp }
    synonyms: [bromure de n-propyle, n-propyl bromide, nPB]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: 1-bromopropane, RA-21: 1-bromopropane }
  - name: 2-bromopropane
    cas: { 75-26-3: clp }
    synonyms: [bromure d'isopropyle, isopropyl bromide]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: 2-bromopropane, RA-21: 2-bromopropane }
  - name: 1,2-dichloropropane
    cas: { 78-87-5: clp }
    synonyms: [dichlorure de propylène, propylene dichloride]
    classes: [liquid-halogenated-hydrocarbons, pesticides]
    links: { RG-12: '1,2-dichloropropane', RA-21: '1,2-dichloropropane' }
  - name: trichloroéthylène
    cas: { 79-01-6: labour_code }
    synonyms: [trichloréthylène, trichlo, trichloroéthène, TCE]
    classes: [liquid-halogenated-hydrocarbons]
    links:
      RG-12: trichloroéthylène
      RA-21: trichloroéthylène
      RG-101: vapeurs de trichloréthylène
  - name: perchloroéthylène
    cas: { 127-18-4: labour_code }
    synonyms:
      [
        tétrachloroéthylène,
        perchloréthylène,
        tétrachloréthylène,
        perchlo,
        tétrachloroéthène,
        PCE,
        solvant de nettoyage à sec,
      ]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-12: tétrachloroéthylène, RA-21: tétrachloroéthylène }
  - name: 1,1-dichloroéthylène
    cas: { 75-35-4: labour_code }
    synonyms: [chlorure de vinylidène, vinylidene chloride]
    classes: [liquid-halogenated-hydrocarbons]
  - name: 1,2-dichloroéthylène
    cas: { 540-59-0: clp, 156-60-5: clp, 156-59-2: clp }
    synonyms: [trans-dichloroéthylène, cis-dichloroéthylène, '1,2-dichloroéthène']
    classes: [liquid-halogenated-hydrocarbons]
  - name: 1,2,3-trichloropropane
    cas: { 96-18-4: clp }
    classes: [liquid-halogenated-hydrocarbons]
  - name: 1-chlorobutane
    cas: { 109-69-3: clp }
    synonyms: [chlorure de butyle, butyl chloride]
    classes: [liquid-halogenated-hydrocarbons]
  - name: 2-chloropropane
    cas: { 75-29-6: clp }
    synonyms: [chlorure d'isopropyle]
    classes: [liquid-halogenated-hydrocarbons]
  - name: bromoéthane
    cas: { 74-96-4: clp }
    synonyms: [bromure d'éthyle, ethyl bromide]
    classes: [liquid-halogenated-hydrocarbons]
  - name: 1-bromobutane
    cas: { 109-65-9: pubchem }
    synonyms: [bromure de butyle]
    classes: [liquid-halogenated-hydrocarbons]
  - name: iodométhane
    cas: { 74-88-4: clp }
    synonyms: [iodure de méthyle, methyl iodide]
    classes: [liquid-halogenated-hydrocarbons]
  - name: chlorure d'allyle
    cas: { 107-05-1: clp }
    synonyms: [3-chloropropène, allyl chloride]
    classes: [liquid-halogenated-hydrocarbons]
  - name: 1,1,1,3,3-pentafluorobutane
    cas: { 406-58-6: clp }
    synonyms: [HFC-365mfc]
    classes: [liquid-halogenated-hydrocarbons]
  - name: 1,1,1,2,2,3,4,5,5,5-décafluoropentane
    cas: { 138495-42-8: sandre }
    synonyms: [HFC-43-10mee]
    classes: [liquid-halogenated-hydrocarbons]
  - name: chloroprène
    cas: { 126-99-8: clp }
    synonyms: ['2-chloro-1,3-butadiène']
    classes: [liquid-halogenated-hydrocarbons]
