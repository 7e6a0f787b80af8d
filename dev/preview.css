#panel {
  display: none;
}

.interstitial {
  background: #2b2b2b;
  border: 0;
  color: #fff;
  font: 20px system-ui;
  inset: 0;
  position: absolute;
  width: 100%;
}

@media (min-width: 900px) and (min-height: 600px) {
  body {
    align-items: center;
    background: #dcd8cd;
    display: flex;
    gap: 48px;
    justify-content: center;
  }

  #phone {
    border: 10px solid #14172a;
    border-radius: 36px;
    box-shadow: 0 24px 60px rgb(20 23 42 / 25%);
    height: min(844px, 100% - 52px);
    width: 390px;
  }

  #panel {
    color: #1e2447;
    display: grid;
    font: 500 15px "Nunito-SemiBold";
    gap: 12px;
    width: 260px;
  }

  #panel h2 {
    font: 800 17px "Nunito-ExtraBold";
    margin: 12px 0 0;
  }

  #panel label {
    align-items: center;
    display: flex;
    justify-content: space-between;
  }

  #panel select {
    width: 140px;
  }

  #panel :is(button, select) {
    background: #fff9f0;
    border: 1px solid #7c8099;
    border-radius: 12px;
    color: inherit;
    font: inherit;
    padding: 8px 12px;
  }
}
