families: [other-chemicals]
classes:
  - id: glycol-nitrates
    label: dérivés nitrés des glycols et du glycérol
    links: { RG-72: dérivés nitrés des glycols et du glycérol }
entries:
  - name: dinitrate de propylène glycol
    cas: { 6423-43-4: pubchem }
    synonyms: [propylene glycol dinitrate, PGDN]
    classes: [glycol-nitrates]
  - name: dinitrate de diéthylène glycol
    cas: { 693-21-0: clp }
    synonyms: [diethylene glycol dinitrate, DEGDN]
    classes: [glycol-nitrates]
  - name: dynamite
    classes: [glycol-nitrates]
  - name: nitroglycérine
    cas: { 55-63-0: clp }
    synonyms: [trinitrine, trinitrate de glycérol, glycerol trinitrate]
    links: { RG-72: nitroglycérine }
  - name: nitroglycol
    cas: { 628-96-6: clp }
    synonyms: [dinitrate d'éthylène glycol, ethylene glycol dinitrate, EGDN]
    links: { RG-72: nitroglycol }
