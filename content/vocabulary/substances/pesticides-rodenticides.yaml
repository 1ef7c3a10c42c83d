families: [pesticides]
entries:
  - name: brodifacoum
    cas: { 56073-10-0: sandre }
    classes: [pesticides]
  - name: bromadiolone
    cas: { 28772-56-7: sandre }
    classes: [pesticides]
  - name: brométhaline
    cas: { 63333-35-7: sandre }
    synonyms: [bromethalin]
    classes: [pesticides]
  - name: chloralose
    cas: { 15879-93-3: sandre }
    synonyms: [alpha-chloralose]
    classes: [pesticides]
  - name: chlorophacinone
    cas: { 3691-35-8: sandre }
    classes: [pesticides]
  - name: coumachlore
    cas: { 81-82-3: ephy }
    synonyms: [coumachlor]
    classes: [pesticides]
  - name: coumafène
    cas: { 81-81-2: sandre }
    synonyms: [warfarine, warfarin]
    classes: [pesticides]
  - name: coumafuryl
    cas: { 117-52-2: clp }
    classes: [pesticides]
  - name: coumatétralyl
    cas: { 5836-29-3: sandre }
    classes: [pesticides]
  - name: crimidine
    cas: { 535-89-7: sandre }
    classes: [pesticides]
  - name: difénacoum
    cas: { 56073-07-5: sandre }
    classes: [pesticides]
  - name: diféthialone
    cas: { 104653-34-1: sandre }
    classes: [pesticides]
  - name: diphacinone
    cas: { 82-66-6: sandre }
    classes: [pesticides]
  - name: flocoumafène
    cas: { 90035-08-8: sandre }
    synonyms: [flocoumafen]
    classes: [pesticides]
  - name: fluoroacétamide
    cas: { 640-19-7: clp }
    classes: [pesticides]
  - name: pindone
    cas: { 83-26-1: sandre }
    classes: [pesticides]
  - name: scilliroside
    cas: { 507-60-8: sandre }
    classes: [pesticides]
  - name: strychnine
    cas: { 57-24-9: clp }
    classes: [pesticides]
  - name: sulfate de thallium
    cas: { 7446-18-6: clp }
    synonyms: [thallium sulfate]
    classes: [pesticides]
