families: [other-chemicals]
classes:
  - id: halogenated-aromatics
    label: dérivés halogénés des hydrocarbures aromatiques
    links: { RG-9: dérivés halogénés des hydrocarbures aromatiques }
  - id: chloronaphthalenes
    label: chloronaphtalènes
    links: { RG-9: manipulation des chloronaphtalènes }
  - id: polychlorinated-biphenyls
    label: polychlorobiphényles
    links: { RG-9: manipulation des polychlorophényles }
  - id: polybrominated-biphenyls
    label: polybromobiphényles
    links: { RG-9: polybromobiphényles comme ignifugeants }
entries:
  - name: chlorobenzène
    cas: { 108-90-7: labour_code }
    synonyms: [monochlorobenzène, chlorure de phényle, MCB]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-9: causés par le monochlorobenzène }
  - name: bromobenzène
    cas: { 108-86-1: clp }
    synonyms: [monobromobenzène, bromure de phényle]
    classes: [liquid-halogenated-hydrocarbons]
    links: { RG-9: monobromobenzène }
  - name: hexachlorobenzène
    cas: { 118-74-1: clp }
    synonyms: [HCB, perchlorobenzène]
    classes: [pesticides]
    links: { RG-9: causée par l'hexachlorobenzène }
  - name: 1,2-dichlorobenzène
    cas: { 95-50-1: labour_code }
    synonyms: [o-dichlorobenzène, orthodichlorobenzène, ODCB]
    classes: [halogenated-aromatics, liquid-halogenated-hydrocarbons]
  - name: 1,3-dichlorobenzène
    cas: { 541-73-1: canada }
    synonyms: [m-dichlorobenzène]
    classes: [halogenated-aromatics, liquid-halogenated-hydrocarbons]
  - name: 1,4-dichlorobenzène
    cas: { 106-46-7: labour_code }
    synonyms: [p-dichlorobenzène, paradichlorobenzène, antimite]
    classes: [halogenated-aromatics, pesticides]
  - name: 1,2,4-trichlorobenzène
    cas: { 120-82-1: labour_code }
    classes: [halogenated-aromatics, liquid-halogenated-hydrocarbons]
  - name: 1,2,3-trichlorobenzène
    cas: { 87-61-6: pubchem }
    classes: [halogenated-aromatics]
  - name: 1,3,5-trichlorobenzène
    cas: { 108-70-3: pubchem }
    classes: [halogenated-aromatics]
  - name: 1,2,4,5-tétrachlorobenzène
    cas: { 95-94-3: canada }
    classes: [halogenated-aromatics]
  - name: pentachlorobenzène
    cas: { 608-93-5: clp }
    classes: [halogenated-aromatics]
  - name: 2-chlorotoluène
    cas: { 95-49-8: clp }
    synonyms: [o-chlorotoluène]
    classes: [halogenated-aromatics, liquid-halogenated-hydrocarbons]
  - name: 4-chlorotoluène
    cas: { 106-43-4: clp }
    synonyms: [p-chlorotoluène]
    classes: [halogenated-aromatics, liquid-halogenated-hydrocarbons]
  - name: fluorobenzène
    cas: { 462-06-6: sandre }
    classes: [halogenated-aromatics, liquid-halogenated-hydrocarbons]
  - name: 4-chlorobenzotrifluorure
    cas: { 98-56-6: pubchem }
    synonyms: [1-chloro-4-(trifluorométhyl)benzène, PCBTF]
    classes: [halogenated-aromatics, liquid-halogenated-hydrocarbons]
  - name: polychloroterphényles
    cas: { 61788-33-8: tsca }
    synonyms: [PCT]
    classes: [halogenated-aromatics]
  - name: chloronaphtalènes
    cas: { 70776-03-3: tsca }
    synonyms: [polychloronaphtalènes, naphtalènes chlorés, PCN, monochloronaphtalène]
    classes: [chloronaphthalenes]
  - name: 1-chloronaphtalène
    cas: { 90-13-1: pubchem }
    synonyms: [1-chloronaphthalene]
    classes: [chloronaphthalenes]
  - name: 2-chloronaphtalène
    cas: { 91-58-7: pubchem }
    synonyms: [2-chloronaphthalene]
    classes: [chloronaphthalenes]
  - name: trichloronaphtalène
    cas: { 1321-65-9: tsca }
    classes: [chloronaphthalenes]
  - name: tétrachloronaphtalène
    cas: { 1335-88-2: tsca }
    classes: [chloronaphthalenes]
  - name: pentachloronaphtalène
    cas: { 1321-64-8: tsca }
    synonyms: [pentachloronaphthalene]
    classes: [chloronaphthalenes]
  - name: hexachloronaphtalène
    cas: { 1335-87-1: tsca }
    classes: [chloronaphthalenes]
  - name: octachloronaphtalène
    cas: { 2234-13-1: pubchem }
    synonyms: [octachloronaphthalene]
    classes: [chloronaphthalenes]
  - name: polychlorobiphényles
    cas: { 1336-36-3: clp }
    synonyms:
      [
        PCB,
        pyralène,
        askarel,
        biphényles polychlorés,
        polychlorophényles,
        polychlorinated biphenyls,
        fluide diélectrique chloré,
      ]
    classes: [polychlorinated-biphenyls]
  - name: Aroclor
    cas: { 53469-21-9: sandre, 12672-29-6: sandre, 11097-69-1: sandre, 11096-82-5: sandre }
    synonyms: [Arochlore]
    classes: [polychlorinated-biphenyls]
  - name: polybromobiphényles
    synonyms: [PBB, biphényles polybromés, polybrominated biphenyls]
    classes: [polybrominated-biphenyls]
  - name: hexabromobiphényle
    cas: { 36355-01-8: sandre }
    synonyms: [hexabromobiphenyl]
    classes: [polybrominated-biphenyls]
  - name: décabromobiphényle
    cas: { 13654-09-6: pubchem }
    synonyms: [decabromobiphenyl]
    classes: [polybrominated-biphenyls]
