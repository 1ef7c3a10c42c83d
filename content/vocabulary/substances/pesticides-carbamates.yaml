families: [pesticides]
classes:
  - id: anticholinesterase-carbamates
    label: carbamates anticholinestérasiques
    links: { RA-11: carbamates anti-cholinestérasiques }
  # RG-34 covers heterocyclic carbamates only; RA-11 has no such limit.
  - id: heterocyclic-carbamates
    label: carbamates hétérocycliques anticholinestérasiques
    links: { RG-34: carbamates hétérocycliques anticholinestérasiques }
entries:
  - name: carbamates anticholinestérasiques
    synonyms: [carbamates, insecticides carbamates, pesticides carbamates]
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides]
  - name: bendiocarbe
    cas: { 22781-23-3: sandre }
    synonyms: [bendiocarb]
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides]
  - name: benfuracarbe
    cas: { 82560-54-1: sandre }
    synonyms: [benfuracarb, Oncol]
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides]
  - name: carbofuran
    cas: { 1563-66-2: sandre }
    synonyms: [Curater]
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides]
  - name: carbosulfan
    cas: { 55285-14-8: sandre }
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides, skin-sensitisers]
  - name: dimétilan
    cas: { 644-64-4: sandre }
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides]
  - name: dioxacarbe
    cas: { 6988-21-2: sandre }
    synonyms: [dioxacarb]
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides]
  - name: furathiocarbe
    cas: { 65907-30-4: sandre }
    synonyms: [furathiocarb]
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides, skin-sensitisers]
  - name: isolane
    cas: { 119-38-0: clp }
    synonyms: [isolan]
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides]
  - name: pyrimicarbe
    cas: { 23103-98-2: sandre }
    synonyms: [pirimicarb, pirimicarbe, Pirimor]
    classes: [anticholinesterase-carbamates, heterocyclic-carbamates, pesticides, skin-sensitisers]
  - name: alanycarbe
    cas: { 83130-01-2: ephy }
    synonyms: [alanycarb]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: aldicarbe
    cas: { 116-06-3: sandre }
    synonyms: [aldicarb, Temik]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: aminocarbe
    cas: { 2032-59-9: sandre }
    synonyms: [aminocarb]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: butocarboxime
    cas: { 34681-10-2: sandre }
    synonyms: [butocarboxim]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: butoxycarboxime
    cas: { 34681-23-7: sandre }
    synonyms: [butoxycarboxim]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: carbaryl
    cas: { 63-25-2: sandre }
    synonyms: [Sevin]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: éthiofencarbe
    cas: { 29973-13-5: sandre }
    synonyms: [ethiofencarb]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: fénobucarbe
    cas: { 3766-81-2: sandre }
    synonyms: [fenobucarb]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: formétanate
    cas: { 22259-30-9: sandre }
    classes: [anticholinesterase-carbamates, pesticides, skin-sensitisers]
  - name: chlorhydrate de formétanate
    cas: { 23422-53-9: sandre }
    synonyms: [formetanate hydrochloride, Dicarzol]
    classes: [anticholinesterase-carbamates, pesticides, skin-sensitisers]
  - name: isoprocarbe
    cas: { 2631-40-5: sandre }
    synonyms: [isoprocarb]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: méthiocarbe
    cas: { 2032-65-7: sandre }
    synonyms: [methiocarb, mercaptodiméthur, Mesurol]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: méthomyl
    cas: { 16752-77-5: sandre }
    synonyms: [Lannate]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: métolcarbe
    cas: { 1129-41-5: sandre }
    synonyms: [metolcarb]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: mexacarbate
    cas: { 315-18-4: sandre }
    classes: [anticholinesterase-carbamates, pesticides]
  - name: oxamyl
    cas: { 23135-22-0: sandre }
    synonyms: [Vydate]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: promécarbe
    cas: { 2631-37-0: sandre }
    synonyms: [promecarb]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: propoxur
    cas: { 114-26-1: sandre }
    classes: [anticholinesterase-carbamates, pesticides]
  - name: thiodicarbe
    cas: { 59669-26-0: sandre }
    synonyms: [thiodicarb]
    classes: [anticholinesterase-carbamates, pesticides]
  - name: triazamate
    cas: { 112143-82-5: sandre }
    classes: [anticholinesterase-carbamates, pesticides, heterocyclic-carbamates]
