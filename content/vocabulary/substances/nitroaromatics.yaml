families: [other-chemicals]
classes:
  - id: nitrobenzenes
    label: dérivés nitrés des hydrocarbures benzéniques
    links: { RG-13: dérivés nitrés et chloronitrés des hydrocarbures benzéniques }
entries:
  - name: dérivés nitrés aromatiques
    synonyms: [nitroaromatiques, nitroxylènes, nitrochlorotoluènes]
    classes: [nitrobenzenes]
  - name: nitrobenzène
    cas: { 98-95-3: clp }
    synonyms: [mirbane, nitrobenzol]
    classes: [nitrobenzenes]
  - name: dinitrobenzène
    cas: { 25154-54-5: clp, 528-29-0: clp, 99-65-0: clp, 100-25-4: clp }
    synonyms: ['1,2-dinitrobenzène', '1,3-dinitrobenzène', '1,4-dinitrobenzène']
    classes: [nitrobenzenes]
  - name: 1,3,5-trinitrobenzène
    cas: { 99-35-4: clp }
    synonyms: [TNB]
    classes: [nitrobenzenes]
  - name: 2-nitrotoluène
    cas: { 88-72-2: clp }
    synonyms: [o-nitrotoluène]
    classes: [nitrobenzenes]
  - name: 3-nitrotoluène
    cas: { 99-08-1: sandre }
    synonyms: [m-nitrotoluène]
    classes: [nitrobenzenes]
  - name: 4-nitrotoluène
    cas: { 99-99-0: clp }
    synonyms: [p-nitrotoluène]
    classes: [nitrobenzenes]
  - name: dinitrotoluène
    cas: { 25321-14-6: clp }
    synonyms: [DNT]
    classes: [nitrobenzenes]
  - name: 2,4-dinitrotoluène
    cas: { 121-14-2: clp }
    classes: [nitrobenzenes]
  - name: 2,6-dinitrotoluène
    cas: { 606-20-2: clp }
    classes: [nitrobenzenes]
  - name: trinitrotoluène
    cas: { 118-96-7: clp }
    synonyms: ['2,4,6-trinitrotoluène', TNT, tolite]
    classes: [nitrobenzenes]
  - name: musc xylène
    cas: { 81-15-2: clp }
    synonyms: [musk xylene]
    classes: [nitrobenzenes]
  - name: 1-chloro-2-nitrobenzène
    cas: { 88-73-3: pubchem }
    synonyms: [2-chloronitrobenzène, o-chloronitrobenzène]
    classes: [nitrobenzenes]
  - name: 1-chloro-3-nitrobenzène
    cas: { 121-73-3: pubchem }
    synonyms: [3-chloronitrobenzène, m-chloronitrobenzène]
    classes: [nitrobenzenes]
  - name: 1-chloro-4-nitrobenzène
    cas: { 100-00-5: clp }
    synonyms: [4-chloronitrobenzène, p-chloronitrobenzène]
    classes: [nitrobenzenes]
  - name: 1-chloro-2,4-dinitrobenzène
    cas: { 97-00-7: pubchem }
    synonyms: [dinitrochlorobenzène, DNCB]
    classes: [nitrobenzenes, skin-sensitisers]
  - name: 1,2-dichloro-4-nitrobenzène
    cas: { 99-54-7: pubchem }
    synonyms: ['3,4-dichloronitrobenzène']
    classes: [nitrobenzenes]
  - name: 1,4-dichloro-2-nitrobenzène
    cas: { 89-61-2: clp }
    synonyms: ['2,5-dichloronitrobenzène']
    classes: [nitrobenzenes]
